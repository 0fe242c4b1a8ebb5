import type { Vehicle } from '@qamariya/contracts/delivery';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Truck from 'lucide-react-native/icons/truck';

import type { IconComponent } from '~/shared/ui';

export const VEHICLE_ICONS: Record<Vehicle, IconComponent> = {
  motorbike: Motorbike,
  car: Car,
  van: Truck,
  bicycle: Bike,
};
