import type { ReactNode } from 'react';

import { type HeaderProps, HeaderTitle, ProfileButton } from './header-parts';
import { Screen, type ScreenProps } from './screen';

type TabScreenProps = HeaderProps & Pick<ScreenProps, 'toolbar' | 'scrolls' | 'scrollKey' | 'children'>;

export function TabScreen({ title, subtitle, accessory, ...screen }: TabScreenProps): ReactNode {
  const header = (
    <>
      <HeaderTitle size="title" title={title} subtitle={subtitle} accessory={accessory} />
      <ProfileButton />
    </>
  );
  return <Screen aboveTabs refreshable header={header} {...screen} />;
}
