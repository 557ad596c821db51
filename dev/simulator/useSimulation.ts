import { createRequiredContext } from '@/src/hooks/createRequiredContext';
import { useStore } from 'zustand';

import type { Simulation } from '@/dev/simulation/createSimulation';
import type { SimulationState } from '@/dev/simulation/simulationStore';

export const [SimulationContext, useSimulation] =
  createRequiredContext<Simulation>('SimulationContext');

export function useSimulationState<Value>(selectValue: (state: SimulationState) => Value): Value {
  return useStore(useSimulation().store, selectValue);
}
