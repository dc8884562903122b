import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { buildPayload } from '../support/builders';
import { openTab, pressButton, renderApp, simulateLayout } from '../support/renderApp';
import { renderReport } from '../support/renderReport';

const FIRST_RUN_BUTTON_NAMES = ['Get started', 'Continue', 'Continue', 'Not now'];

const renderTab = async (name) => {
  await renderApp({ payloads: [buildPayload()] });
  await openTab(name);
};

const renderFromReport = async (buttonName) => {
  await renderReport();
  await pressButton(buttonName);
};

const renderFirstRunStep = async (stepIndex) => {
  await renderApp({ profile: null });
  for (const name of FIRST_RUN_BUTTON_NAMES.slice(0, stepIndex)) await pressButton(name);
};

const SCREENS = [
  ...[0, 1, 2, 3, 4].map((index) => [
    `first-run step ${index + 1}`,
    () => renderFirstRunStep(index),
  ]),
  ...['Sessions', 'Trends', 'Calendar', 'Records', 'Settings'].map((name) => [
    name,
    () => renderTab(name),
  ]),
  ['the empty list', () => renderApp()],
  ['the report', () => renderReport()],
  ['the note editor', () => renderFromReport('Add a note')],
  ['the share card', () => renderFromReport('Share card')],
  ['a dialog', () => renderFromReport('Delete session')],
];

const isHostElement = (element) => typeof element.type === 'string';

const findExposedElements = (predicate) =>
  screen.UNSAFE_root.findAll(
    (element) =>
      isHostElement(element) && predicate(element) && !isHiddenFromAccessibility(element),
  );

const isControl = ({ type, props }) =>
  type === 'TextInput' || Boolean(props.onClick || props.onAccessibilityAction);

const isDrawing = ({ type }) => type.startsWith('RNSVGSvgView');

const getRole = ({ type, props }) =>
  type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));

const getName = (element) =>
  element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);

/** VoiceOver treats an accessible element as a leaf and cannot reach anything inside it. */
const findAccessibleAncestor = ({ parent }) =>
  parent &&
  (isHostElement(parent) && parent.props.accessible ? parent : findAccessibleAncestor(parent));

const describeElement = (element) => `${element.type} ${getRole(element)} "${getName(element)}"`;

const listFaults = () => {
  const controls = findExposedElements(isControl);
  const drawings = findExposedElements(isDrawing);
  const hasSummary = (drawing) => {
    const ancestor = findAccessibleAncestor(drawing);
    return Boolean(ancestor && getName(ancestor));
  };
  return {
    controlsWithoutRole: controls.filter((control) => !getRole(control)).map(describeElement),
    controlsWithoutName: controls.filter((control) => !getName(control)).map(describeElement),
    unreachableControls: controls.filter(findAccessibleAncestor).map(describeElement),
    drawingsWithoutSummary: drawings.filter((drawing) => !hasSummary(drawing)).map(describeElement),
  };
};

describe('screen readers', () => {
  it.each(SCREENS)(
    'get a role and name for each control and a summary for each chart: %s',
    async (_name, renderScreen) => {
      await renderScreen();
      await simulateLayout();

      expect(findExposedElements(isControl).length).toBeGreaterThan(0);
      expect(listFaults()).toEqual({
        controlsWithoutRole: [],
        controlsWithoutName: [],
        unreachableControls: [],
        drawingsWithoutSummary: [],
      });
    },
  );

  it('get the summaries of the ring and both charts on the report', async () => {
    await renderReport();

    expect(findExposedElements(isDrawing).map(findAccessibleAncestor).map(getName)).toEqual([
      expect.stringMatching(/^Pronation: 67%/),
      expect.stringMatching(/^Pronation chart: 10 of 10/),
      expect.stringMatching(/^Heart-rate chart over 30 min/),
    ]);
  });

  it('cannot reach the screen behind a dialog until it closes', async () => {
    await renderFromReport('Delete session');
    expect(screen.queryByRole('button', { name: 'Share card' })).toBeNull();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Share card' })).toBeOnTheScreen();
  });
});
