export class FakeSocketService {}
