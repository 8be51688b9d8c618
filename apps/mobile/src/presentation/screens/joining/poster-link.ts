import type { Community } from '@smart-community/core/communities/api';
import { posterApi } from '@smart-community/core/joining/api';
import { useReply } from '../../hooks/replies';
import { useLink } from '../../stores/link';

export const forgetLink = (): void => useLink.setState({ link: null });

/** The community whose poster opened the app, if this server has it. */
export function usePosterCommunity(): Community | undefined {
  const id = useLink(({ link }) => link?.values.join) ?? '';
  return useReply(posterApi.community, { params: { id }, enabled: id !== '', stored: false }).data;
}
