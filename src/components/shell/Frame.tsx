import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Alarms } from '@/components/cooking/Alarms';
import { Box } from '@/components/ui/elements';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { TopOffset } from '@/components/ui/Screen';
import { useCatalogueSync } from '@/hooks/useCatalogueSync';
import { useMessage, useMessageExpiry } from '@/hooks/useMessage';
import { useStorageTrouble } from '@/hooks/useStorageTrouble';
import { t } from '@/i18n';

/** Each screen draws the message itself. This keeps its time, and says it once to a phone's screen reader. */
function MessageKeeper(): null {
  const message = useMessage();
  useMessageExpiry(message);
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
  return null;
}

function StorageNotices(): ReactElement | null {
  const { saveFailed, setAside, settingsLost, retry, acknowledge } = useStorageTrouble();
  const showSetAside = setAside > Number(settingsLost);
  if (!saveFailed && !showSetAside) return null;
  return (
    <Box className="gap-2 px-4 pt-2">
      {saveFailed && (
        <Notice
          tint="danger"
          icon={TriangleAlertIcon}
          text={t('saveFailed')}
          action={{ label: t('retry'), run: retry }}
        />
      )}
      {showSetAside && <Notice text={t('setAside')} onClose={acknowledge} />}
    </Box>
  );
}

/** What surrounds every screen: ringing timers and storage trouble above it. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const [offset, setOffset] = useState(top);
  useCatalogueSync();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingHorizontal: Math.max(left, right) }}>
      <View
        className="w-full max-w-2xl self-center"
        style={{ paddingTop: top }}
        onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.height)}
      >
        <Alarms />
        <StorageNotices />
      </View>
      <Box className="flex-1">
        <TopOffset.Provider value={offset}>{children}</TopOffset.Provider>
        <MessageKeeper />
      </Box>
    </View>
  );
}
