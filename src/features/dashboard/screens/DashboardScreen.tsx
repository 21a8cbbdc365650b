import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekDates, type SeoulDate } from '../../../domain/seoulTime';
import { useLayout } from '../../../hooks/useLayout';
import type { SectionParamList } from '../../../navigation/routes';
import { SplitView } from '../../../navigation/SplitView';
import { useToday } from '../../../store';
import { OrderDetailPane } from '../../orders/components/OrderDetailPane';
import {
  DashboardViewPicker,
  type DashboardView,
} from '../../prepList/components/DashboardViewPicker';
import { PrepList } from '../../prepList/components/PrepList';
import { OfflineBanner } from '../../sync/components/OfflineBanner';
import { BankDetailsBanner } from '../components/BankDetailsBanner';
import { DashboardHeader } from '../components/DashboardHeader';
import { DayOrders } from '../components/DayOrders';
import { OverduePickupsBanner } from '../components/OverduePickupsBanner';
import { OverviewPane } from '../components/OverviewPane';
import { RequestedOrders } from '../components/RequestedOrders';
import { RequestsPanel } from '../components/RequestsPanel';
import { useDaySummaries } from '../hooks/useDaySummaries';

const WIDE_LIST_MIN_WIDTH = 560;

/** Memoized, so that selecting an order does not render the header. */
const DashboardList = memo(function DashboardListContent({ routeDate }: { routeDate?: SeoulDate }) {
  const navigation = useNavigation<NavigationProp<SectionParamList, 'Dashboard'>>();
  const today = useToday();
  const { hasSidebar, isShort } = useLayout();
  const [isWide, setIsWide] = useState(hasSidebar);
  const [showsRequests, setShowsRequests] = useState(false);
  const [view, setView] = useState<DashboardView>('pickups');
  const viewPicker = <DashboardViewPicker view={view} onChange={setView} />;
  const date = routeDate ?? today;
  const days = useDaySummaries(listWeekDates(date));

  const selectDate = (newDate: SeoulDate) => {
    setShowsRequests(false);
    // Without a date the Dashboard follows today, also on a tablet left on overnight.
    navigation.setParams({ date: newDate === today ? undefined : newDate, selectedId: undefined });
  };

  return (
    <View
      style={styles.list}
      onLayout={event => setIsWide(event.nativeEvent.layout.width >= WIDE_LIST_MIN_WIDTH)}
    >
      <DashboardHeader date={date} days={days} isWide={isWide} onSelectDate={selectDate} />
      <OfflineBanner />
      <BankDetailsBanner />
      <OverduePickupsBanner selectedDate={date} onSelectDate={selectDate} />
      {showsRequests ? (
        <RequestedOrders isWide={isWide} onClose={() => setShowsRequests(false)} />
      ) : (
        <>
          {view === 'prepList' ? (
            <PrepList date={date} isWide={isWide} viewPicker={viewPicker} />
          ) : (
            <DayOrders
              key={date}
              day={days.find(day => day.date === date)!}
              isWide={isWide}
              viewPicker={viewPicker}
            />
          )}
          <RequestsPanel
            isCompact={isShort || view === 'prepList'}
            onShowAll={() => setShowsRequests(true)}
          />
        </>
      )}
    </View>
  );
});

export function DashboardScreen() {
  const { params } = useRoute<RouteProp<SectionParamList, 'Dashboard'>>();
  return (
    <SplitView
      widePane="list"
      list={<DashboardList routeDate={params?.date} />}
      renderDetail={orderId => <OrderDetailPane orderId={orderId} />}
      placeholder={<OverviewPane />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
