import type { CameraService, CameraViewProps } from '@/services/camera/types';

function TypedCodeView({ onCode }: CameraViewProps) {
  return (
    <input
      aria-label="Camera stand-in"
      placeholder="Type a code, then Enter"
      style={{
        position: 'absolute',
        inset: 0,
        border: 0,
        outline: 0,
        textAlign: 'center',
        color: 'white',
        background: 'none',
      }}
      onKeyDown={({ key, currentTarget }) => {
        if (key !== 'Enter') return;
        onCode(currentTarget.value);
        currentTarget.value = '';
      }}
    />
  );
}

/** Set `cameraPermission` in localStorage to `denied` or `blocked` to see those states. */
export const browserCamera: CameraService = {
  View: TypedCodeView,
  async requestPermission() {
    const permission = localStorage.getItem('cameraPermission');
    return permission === 'denied' || permission === 'blocked' ? permission : 'granted';
  },
};
