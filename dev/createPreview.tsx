import './preview.css';

import type { ComponentType, ReactNode } from 'react';

import { App } from '../App';
import { PhoneFrame } from './PhoneFrame';
import { applyRequestedScenario } from './scenarios/applyRequestedScenario';
import { createBrowserServices } from './services/createBrowserServices';

export async function createPreview(): Promise<ComponentType> {
  const services = await createBrowserServices();
  await applyRequestedScenario(services);

  return function Preview(): ReactNode {
    return (
      <PhoneFrame>
        <App services={services} />
      </PhoneFrame>
    );
  };
}
