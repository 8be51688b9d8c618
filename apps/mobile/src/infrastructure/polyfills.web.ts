// The page's security policy forbids eval. zod reads this before it would try one.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
