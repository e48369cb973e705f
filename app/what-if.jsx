export { WhatIfScreen as default } from '@/components/portfolio/WhatIfScreen';
