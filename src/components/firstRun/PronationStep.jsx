import PronationIllustration from './PronationIllustration';
import StepLayout from './StepLayout';

const PronationStep = ({ onNext }) => (
  <StepLayout
    illustration={<PronationIllustration />}
    title="Power is in the turn"
    message="Just before you hit a forehand, your forearm turns inward and whips the racket through. That turn is pronation, and Featherturn helps you train it."
    action={{ label: 'Get started', onPress: onNext }}
  />
);

export default PronationStep;
