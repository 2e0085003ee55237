import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorMessage, ProgressMessage } from '@/components/ui/Messages';
import type { DateRange } from '@/domain/calendar';
import { exportFile, type ExportFormat } from '@/lib/export/exportFile';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';

const FAILURE_MESSAGE =
  'Couldn’t share the file. Check that your phone has free space, and try again.';

interface ExportActionsProps {
  range: DateRange;
  isDisabled: boolean;
}

export function ExportActions({ range, isDisabled }: ExportActionsProps): ReactNode {
  const { database, services } = useRuntime();
  const money = useMoneyFormat();
  const request = { business: useBusiness(), range, today: useToday() };
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  function startExport(format: ExportFormat): void {
    setStatus('exporting');
    exportFile({ database, sharing: services.sharing, money }, request, format).then(
      () => setStatus('idle'),
      (error: unknown) => {
        console.warn(error);
        setStatus('failed');
      },
    );
  }

  if (status === 'exporting') return <ProgressMessage text="Preparing your file…" />;
  return (
    <>
      <ErrorMessage text={status === 'failed' ? FAILURE_MESSAGE : undefined} />
      <View style={layout.row}>
        <Button
          label="Export CSV"
          isDisabled={isDisabled}
          onPress={() => startExport('csv')}
          style={layout.fill}
        />
        <Button
          label="Export PDF"
          isDisabled={isDisabled}
          onPress={() => startExport('pdf')}
          style={layout.fill}
        />
      </View>
    </>
  );
}
