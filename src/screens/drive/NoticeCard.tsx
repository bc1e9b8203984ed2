import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Notice } from '../../drive/hudMessages';
import { colors } from '../../theme';
import { HudCard } from './HudCard';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';
import { useCardLayout } from './useCardLayout';

/** A notice about a pedal repeats that pedal's icon. */
const NOTICE_ICONS: Record<Notice['name'], IconName> = {
  accelerator: 'add',
  driveOn: 'add',
  decelerator: 'remove',
  slow: 'eye',
  brake: 'hand-left',
  earlyStop: 'arrow-up',
  stop: 'hand-left',
  park: 'hand-left',
  lane: 'code',
  laneBlocked: 'close',
  laneClosed: 'code',
  turn: 'code',
  turnRequired: 'code',
  rerouted: 'navigate',
  timePenalty: 'time',
};

export function NoticeCard() {
  const { t } = useTranslation();
  const notice = useHud('notice');
  const { surface, text } = useHudColors();
  const layout = useCardLayout({ isCollapsed: useHud('hasStackedCards') });
  const message = notice && t(`drive.notice.${notice.name}`, notice);
  useAnnouncement(message);
  if (!notice) return null;

  return (
    <HudCard
      key={notice.name}
      layout={layout}
      fill={text}
      tileFill={colors.accent}
      icon={<Icon name={NOTICE_ICONS[notice.name]} size={layout.iconSize} color={colors.onAccent} />}
    >
      <HudText variant={layout.variants.title} color={surface}>
        {message}
      </HudText>
    </HudCard>
  );
}
