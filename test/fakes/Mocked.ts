/** `Adapter` with a Jest mock function for each of its functions. */
export type Mocked<Adapter> = {
  [Key in keyof Adapter]: Adapter[Key] extends (...parameters: infer Parameters) => infer Result
    ? jest.Mock<Result, Parameters>
    : Adapter[Key];
};
