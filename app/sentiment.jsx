export { SentimentScreen as default } from '@/components/markets/sentiment/SentimentScreen';
