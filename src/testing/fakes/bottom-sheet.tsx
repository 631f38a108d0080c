import type { ComponentType, ReactNode } from 'react';

export const { BottomSheetScrollView, BottomSheetTextInput } = jest.requireActual('@gorhom/bottom-sheet/mock');

export const BottomSheetFooter = ({ children }: { children: ReactNode }) => children;

/** The library's own mock leaves the footer out. */
export default function BottomSheet(props: { children: ReactNode; footerComponent?: ComponentType }) {
  return (
    <>
      {props.children}
      {props.footerComponent && <props.footerComponent />}
    </>
  );
}
