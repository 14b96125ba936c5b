import { router } from 'expo-router';

import { ListRow } from '../common/ListRow';

export function LinkRow({ href, ...props }) {
  return <ListRow {...props} onPress={() => router.navigate(href)} />;
}
