import { App } from '../App';
import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';

const services = createDevServices();

export function DevApp(): React.ReactNode {
  return (
    <App services={services}>
      <DevMenu services={services} />
    </App>
  );
}
