import type { RealtimeEvent } from '@/services/api';
import type { Sockets } from '@/services/sockets';

import type { DevSettings } from '../devSettingOptions';
import { devSettings } from '../devSettings';
import { offsetClock } from './clock';
import { ABNORMAL_CLOSE_CODE, SocketStandIn } from './SocketStandIn';

const STORY_ID = '00000000-0000-4000-8000-0000000000a1';

function buildFixedEvents(): RealtimeEvent[] {
  return [
    {
      type: 'newStory',
      story: {
        id: STORY_ID,
        authorName: null,
        title: 'I took the long way home',
        body: 'It goes past the river instead of their street. I had forgotten about the herons.',
        createdAt: offsetClock.getNow().toISOString(),
        roseCount: 0,
        careCount: 0,
        topCarePhraseId: null,
        isOwn: false,
        hasGivenRose: false,
        sentCarePhraseId: null,
      },
    },
    { type: 'roseCount', storyId: STORY_ID, roseCount: 1 },
    { type: 'mapCount', country: 'IS', count: 12, total: 1500 },
    { type: 'roseCount', storyId: STORY_ID, roseCount: 2 },
    { type: 'storyHidden', storyId: STORY_ID },
  ];
}

function getSocketMode({ network, realtime }: DevSettings): DevSettings['realtime'] {
  return network === 'offline' ? 'down' : realtime;
}

/** Applies the dev menu's `realtime` and `network` settings. A change drops the open socket. */
export function addSocketSwitch(serverSockets: Sockets): Sockets {
  return {
    openSocket(url, handlers) {
      const mode = getSocketMode(devSettings.getState());
      const standIn = new SocketStandIn(buildFixedEvents());
      standIn.isRefusingConnections = mode === 'down';
      const socket = (mode === 'server' ? serverSockets : standIn).openSocket(url, handlers);
      const unsubscribe = devSettings.subscribe((nextSettings) => {
        if (getSocketMode(nextSettings) !== mode) handlers.onClose(ABNORMAL_CLOSE_CODE);
      });
      return {
        send: (data) => socket.send(data),
        close() {
          unsubscribe();
          socket.close();
        },
      };
    },
  };
}
