export function CameraPicture({ isTorchOn }: { isTorchOn: boolean }) {
  return <div className="camera-picture" data-torch={isTorchOn} />;
}
