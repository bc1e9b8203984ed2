import { createContext, useContext, useSyncExternalStore } from 'react';

import type { DriveSession, HudState } from '../../drive/driveSession';
import { colors, nightColors } from '../../theme';

const DAY_COLORS = {
  surface: colors.page,
  text: colors.text,
  textSecondary: colors.textSecondary,
  outline: colors.outline,
};

export const SessionContext = createContext<DriveSession | null>(null);

export function useSession(): DriveSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession must be called under SessionContext');
  return session;
}

/** Renders the calling component only when this one field changes. */
export function useHud<Field extends keyof HudState>(field: Field): HudState[Field] {
  const { hud } = useSession();
  return useSyncExternalStore(hud.subscribe, () => hud.getState()[field]);
}

export function useHudColors() {
  return useSession().simulation.road.isNight ? nightColors : DAY_COLORS;
}
