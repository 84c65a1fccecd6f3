import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type DeviceServices, ServicesContext } from '@/lib/services';

const routeFiles = require.context('../../app');

export function Root({ services }: { services: DeviceServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeFiles} />
    </ServicesContext>
  );
}
