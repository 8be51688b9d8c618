import { floorLabel, hallButtons } from '@smart-community/core/elevators/floors';
import { floorsInput, relayBoardInput } from '@smart-community/core/elevators/registry';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { optionsOf } from '../../components/Pills';
import { Callout } from '../../components/Tag';
import type { Form } from '../../hooks/form';
import { GatewayField } from '../gateways/GatewayField';
import { directionNames } from './CallStatus';
import type { ElevatorValues } from './elevator-form';

const timings = optionsOf({
  board: phrase('The board (Waveshare)', '继电器板（微雪）'),
  gateway: phrase('The gateway (any board)', '网关（通用）'),
});

/** Which relay goes to which hall button, for whoever does the wiring. */
function wiringOf(typedFloors: string, typedRelay: string | number): Phrase | null {
  const floors = floorsInput.safeParse(typedFloors).data;
  const first = relayBoardInput.shape.firstRelay.safeParse(typedRelay).data;
  if (!floors || !first) return null;
  const wires = hallButtons(floors).map(({ floor, direction }, index) =>
    phrase(
      `Relay ${first + index}: floor ${floorLabel(floor)} ${direction}`,
      `继电器 ${first + index}：${floorLabel(floor)} 层${directionNames[direction].zh}`,
    ),
  );
  return joinPhrases(wires, '\n');
}

export function BoardFields({ form }: { form: Form<ElevatorValues> }): ReactElement {
  const [floors, firstRelay, timedBy] = useWatch({
    control: form.control,
    name: ['floors', 'board.firstRelay', 'board.timedBy'],
  });
  const wiring = wiringOf(floors, firstRelay);
  return (
    <>
      <GatewayField form={form} name="board.gatewayId" />
      <TextField
        form={form}
        name="board.address"
        label={phrase('Address', '地址')}
        placeholder="192.168.1.200:502"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="board.unitId"
        label={phrase('Modbus unit id', 'Modbus 从站号')}
        inputMode="numeric"
      />
      <ChoiceField
        form={form}
        name="board.timedBy"
        label={phrase('What ends a pulse', '脉冲计时方')}
        options={timings}
        hint={
          timedBy === 'board'
            ? phrase(
                'The relay drops even if the gateway or network fails.',
                '即使网关或网络故障，继电器也会自行断开。',
              )
            : phrase(
                'If the gateway fails mid-pulse, the relay stays on until it is back. Turn on the board’s own watchdog.',
                '若网关在脉冲期间故障，继电器会保持闭合直至网关恢复。请开启继电器板的看门狗。',
              )
        }
      />
      <TextField
        form={form}
        name="board.positionRegister"
        label={phrase('Position register (optional)', '楼层寄存器（选填）')}
        hint={phrase(
          'A holding register, counted from 0, that holds the car’s floor.',
          '保存电梯当前楼层的保持寄存器，从 0 起算。',
        )}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="board.firstRelay"
        label={phrase('First relay', '起始继电器')}
        inputMode="numeric"
      />
      {wiring && <Callout icon="cable" words={wiring} />}
    </>
  );
}
