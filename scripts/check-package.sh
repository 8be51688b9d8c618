#!/usr/bin/env bash
# Installs the package outside the checkout, from its tarball or the given source, and opens a door in its demo.
set -euo pipefail
folder=$(mktemp -d)
trap 'kill "${demo:-}" 2>/dev/null || true; rm -rf "$folder"' EXIT
source=${1:-$folder/$(npm pack --silent --pack-destination "$folder" | tail -n 1)}
cd "$folder"
echo '{ "private": true, "allowScripts": { "better-sqlite3": true } }' >package.json
npm install "$source"
PORT=0 node_modules/.bin/smart-community demo >demo.log &
demo=$!
until url=$(grep -m 1 -oE 'http://[0-9.:]+' demo.log); do
  kill -0 "$demo"
  sleep 0.2
done
node --input-type=module - "$url" <<'SCRIPT'
import assert from 'node:assert';
const [url] = process.argv.slice(2);
async function call(path, token, body) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return (await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })).json();
}
assert.match(await (await fetch(url)).text(), /<title>Smart Community/);
const { accessToken } = await call('/demo/sign-in', '', { key: 'resident' });
const { items } = await call('/doors', accessToken);
assert.deepEqual(await call(`/doors/${items[0].id}/unlock`, accessToken, {}), { result: 'ok' });
console.log('The installed demo serves the app and opens a door.');
SCRIPT
