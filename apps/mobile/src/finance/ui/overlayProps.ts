/** The part of `useDisclosure().overlayProps` that a sheet needs. */
export interface OverlayProps {
  visible: boolean;
  closeLabel: string;
  onClose: () => void;
}
