export class FakeCameraService {}
