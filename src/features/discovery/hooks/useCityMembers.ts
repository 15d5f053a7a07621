import { useMemo } from 'react';

import { fetchCityMembers } from '../../../api/cities';
import { useAccount } from '../../../context/AccountContext';
import { discoveryKeys } from '../lib/discoveryCache';
import { useMemberList, type MemberList } from './useMemberList';

export function useCityMembers(cityId: number): MemberList {
  const { http } = useAccount();
  return useMemberList({
    queryKey: useMemo(() => [...discoveryKeys.cityMembers, cityId], [cityId]),
    fetchPage: params => fetchCityMembers(http, cityId, params),
  });
}
