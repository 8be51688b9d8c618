import { phrase, type Phrase } from '../phrase';

export const metricNames = ['aqi', 'temperature', 'pm25', 'co2', 'humidity', 'noise'] as const;
export type Metric = (typeof metricNames)[number];

interface MetricFacts {
  name: Phrase;
  unit: string;
  /** A value outside these is a fault of the sensor. */
  min: number;
  max: number;
  decimals: number;
}

export const metrics: Record<Metric, MetricFacts> = {
  aqi: { name: phrase('Air quality', '空气质量'), unit: 'AQI', min: 0, max: 500, decimals: 0 },
  temperature: { name: phrase('Temperature', '温度'), unit: '°C', min: -60, max: 70, decimals: 1 },
  pm25: { name: phrase('PM2.5', 'PM2.5'), unit: 'µg/m³', min: 0, max: 1000, decimals: 0 },
  co2: { name: phrase('CO₂', '二氧化碳'), unit: 'ppm', min: 250, max: 40_000, decimals: 0 },
  humidity: { name: phrase('Humidity', '湿度'), unit: '%', min: 0, max: 100, decimals: 0 },
  noise: { name: phrase('Noise', '噪声'), unit: 'dB', min: 0, max: 140, decimals: 0 },
};

export function roundedValue(metric: Metric, value: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(metrics[metric].decimals)) + 0;
}

const airGrades: [upTo: number, name: Phrase][] = [
  [50, phrase('Excellent', '优')],
  [100, phrase('Good', '良')],
  [150, phrase('Lightly polluted', '轻度污染')],
  [200, phrase('Moderately polluted', '中度污染')],
  [300, phrase('Heavily polluted', '重度污染')],
  [Infinity, phrase('Severely polluted', '严重污染')],
];

/** China's six grades of the air quality index. */
export function airGradeOf(aqi: number): Phrase {
  return airGrades.find(([upTo]) => roundedValue('aqi', aqi) <= upTo)![1];
}
