import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
    route: { params: Params };
}

/** The component of each route in `Routes`. */
export type ScreenTable<Routes> = { [Name in keyof Routes]: ComponentType<ScreenProps<Routes[Name]>> };
