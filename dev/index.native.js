import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { createDeviceServices } from '../src/services/native/createDeviceServices';
import { loadPhoneServices } from './phone/loadPhoneServices';
import { PhoneApp } from './phone/PhoneApp';

const servicesPromise = loadPhoneServices(createDeviceServices());

registerRootComponent(() => (
  <Suspense>
    <PhoneApp servicesPromise={servicesPromise} />
  </Suspense>
));
