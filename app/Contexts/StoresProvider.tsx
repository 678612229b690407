import { type PropsWithChildren, useState } from 'react';

import { RecordStores } from '@Stores/RecordStores';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [StoresContext, useStores] = createRequiredContext<RecordStores>('StoresContext');

export { useStores };

export function StoresProvider({ children }: PropsWithChildren): React.ReactNode {
  const services = useServices();
  const [stores] = useState(() => new RecordStores(services));
  return <StoresContext value={stores}>{children}</StoresContext>;
}
