import { screen } from '@testing-library/react-native';

/** The part of react-test-renderer's instance that is read here. That package has no types. */
interface TestInstance {
  type: unknown;
  props: object;
}

function listHostProps(): object[] {
  const hosts: TestInstance[] = screen.root.findAll(
    ({ type }: TestInstance) => typeof type === 'string',
  );
  return hosts.map(({ props }) => props);
}

/** Counts the host elements that render during `action`: each render gives one new props object. */
export async function countRenderedElements(action: () => Promise<void>): Promise<number> {
  const earlierProps = new Set(listHostProps());
  await action();
  return listHostProps().filter(props => !earlierProps.has(props)).length;
}
