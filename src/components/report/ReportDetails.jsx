import { useMemo } from 'react';
import { buildReport } from '../../domain/report';
import Banner from '../common/Banner';
import LoadingState from '../common/LoadingState';
import HeartRateCard from './HeartRateCard';
import PronationCard from './PronationCard';
import SidesCard from './SidesCard';

/** The cards that read the detail record. If it is unreadable, they keep the summary's totals. */
const ReportDetails = ({ session, profile, status, detail, onRetry }) => {
  const report = useMemo(
    () => detail && buildReport({ session, detail, profile }),
    [session, detail, profile],
  );

  if (status === 'loading') return <LoadingState label="Loading charts" />;

  return (
    <>
      {report ? (
        <PronationCard report={report} />
      ) : (
        <Banner
          icon="file-alert-outline"
          title="The charts could not be loaded"
          message="This session’s totals are safe."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <SidesCard session={session} averageSpeedsKmh={report?.averageSpeedsKmh} />
      <HeartRateCard session={session} report={report} />
    </>
  );
};

export default ReportDetails;
