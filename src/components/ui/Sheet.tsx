import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlarmsOverSheet } from '@/components/cooking/Alarms';
import { t } from '@/i18n';

import { useBrowserBack } from './browser-back';
import { Button, IconButton } from './Button';
import { Box } from './elements';
import { InSheet } from './Field';
import { XIcon } from './icons';
import { Themed } from './Themed';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const SCRIM = [StyleSheet.absoluteFill, { backgroundColor: 'rgba(0, 0, 0, 0.5)' }];
/** Without these an iPhone on its side turns upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

// The library's own handle and background speak English to a screen reader.
function Handle(): ReactElement {
  return <Box className="my-2 h-1 w-10 self-center rounded-full bg-edge" />;
}

function Background(): ReactElement {
  return <Box className="absolute inset-0 rounded-t-3xl bg-page" />;
}

/** The library takes its footer as a component, with no props of ours. */
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

/** Open while it is rendered. The Modal around it brings Android's back button, Escape and a focus trap. */
export function Sheet({ title, footer, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBrowserBack(onClose);
  // In a browser, the room that the library can leave for a footer does not make the sheet taller.
  const [footerHeight, setFooterHeight] = useState<number>();
  const bar = (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <Box className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
        <Box className="w-full max-w-2xl gap-2 self-center px-5 py-3">{footer}</Box>
      </Box>
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Themed>
          <Pressable aria-hidden tabIndex={-1} style={SCRIM} onPress={onClose} />
          <FooterContext.Provider value={bar}>
            <BottomSheet
              enablePanDownToClose
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              keyboardBlurBehavior="restore"
              topInset={insets.top + 16}
              handleComponent={Handle}
              backgroundComponent={Background}
              footerComponent={footer ? Footer : undefined}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Box
                  className="w-full max-w-2xl gap-4 self-center px-5"
                  style={{ paddingBottom: (footerHeight ?? insets.bottom) + 20 }}
                >
                  <Box className="flex-row items-center gap-3">
                    <Txt heading={2} size="xl" className="flex-1">
                      {title}
                    </Txt>
                    <IconButton icon={XIcon} label={t('close')} onPress={onClose} />
                  </Box>
                  <InSheet.Provider value>{children}</InSheet.Provider>
                </Box>
              </BottomSheetScrollView>
            </BottomSheet>
          </FooterContext.Provider>
          <View className="absolute w-full max-w-2xl self-center" style={{ top: insets.top }}>
            <AlarmsOverSheet closeSheet={onClose} />
          </View>
        </Themed>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose'> {
  consequence: string;
  action?: string;
  onConfirm: () => void;
}

export function Confirm({ title, consequence, action = title, onConfirm, onClose }: ConfirmProps): ReactElement {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt tone="muted">{consequence}</Txt>
      <Button large kind="danger" label={action} onPress={confirm} />
      <Button large kind="outline" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
