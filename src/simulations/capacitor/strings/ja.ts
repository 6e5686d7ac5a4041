import type { JapaneseStrings } from '../../../types/translation';
import type { CapacitorStrings } from './en';

export const ja: JapaneseStrings<CapacitorStrings> = {
  title: 'コンデンサー',
  subject: '充電・放電と時定数',
  explanationTitle: '充電と放電',
  parameters: {
    resistance: '抵抗',
    capacitance: '電気容量',
    sourceVoltage: '電池の電圧',
    chargingMode: { label: 'スイッチ', charge: '充電', discharge: '放電' },
  },
  canvas: {
    tapHint: { charge: 'タップで放電', discharge: 'タップで充電' },
    slowMotion: 'スロー再生：1/{{factor}} 倍速',
    shortSlowMotion: '1/{{factor}} 倍速',
    signKey: '＋1個で {{charge}}',
  },
  toggleAction: { charge: '放電に切り替える', discharge: '充電に切り替える' },
  flowStates: {
    charging: '充電中',
    backflow: '電池へ逆流中',
    full: '充電完了',
    discharging: '放電中',
    empty: '放電完了',
  },
  graph: {
    title: 'Q [{{chargeUnit}}]  I [{{currentUnit}}]  V [{{voltageUnit}}]',
    description:
      'スイッチを切り替えてからの、電気量・電流・電圧の時間変化のグラフ。時定数の位置に印があります。',
    cursor: 'グラフを時定数ごとに読み取る',
    cursorOff: 'オフ',
    cursorValue: '{{time}} のとき、電気量 {{charge}}、電流 {{current}}、電圧 {{voltage}}',
  },
  readouts: {
    charge: '電気量 Q',
    current: '電流 I',
    voltage: '電圧 V',
    timeConstant: '時定数 τ',
    time: '時間 t',
    resistorVoltage: '抵抗の電圧',
    energy: '静電エネルギー',
  },
  description: {
    circuit:
      '{{sourceVoltage}} の電池、スイッチ、{{resistance}} の抵抗器、{{capacitance}} のコンデンサーの回路です。時定数は {{timeConstant}} です。{{flow}}',
    charging: '充電中です。電流は電池から上の極板へ流れ、上の極板が正に帯電していきます。',
    backflow: 'コンデンサーの電圧が電池より高いため、電流が電池へ逆流しています。',
    full: '充電が終わりました。コンデンサーの電圧は電池と等しく、電流は流れていません。',
    discharging: '放電中です。電流は電池を通らずに、上の極板から下の極板へ流れています。',
    empty: '電池は切り離され、コンデンサーに電荷は残っていません。',
  },
  variables: {
    timeConstant: { name: '時定数', meaning: '残りの変化の 63% が進むのにかかる時間' },
    resistance: { name: '抵抗', meaning: '電流の流れにくさ' },
    capacitance: { name: '電気容量', meaning: '電圧 1 V あたりに蓄えられる電気量' },
    sourceVoltage: { name: '電池の電圧', meaning: 'この電圧に達すると充電が終わる' },
    charge: { name: '電気量', meaning: '上の極板の電気の量。下の極板は同量で逆符号' },
    current: { name: '電流', meaning: '上の極板に流れこむ向きを正とする' },
    voltage: { name: 'コンデンサーの電圧', meaning: '2枚の極板の間の電圧' },
    resistorVoltage: { name: '抵抗の電圧', meaning: '抵抗器に加わり、電流を流す電圧' },
    time: { name: '時間', meaning: 'スイッチを切り替えてからの時間' },
    energy: { name: '静電エネルギー', meaning: '極板間の電場に蓄えられたエネルギー' },
    startCharge: { name: '初期の電気量', meaning: '最後にスイッチや値を変えたときの電気量' },
    finalCharge: { name: '最終の電気量', meaning: '充電では CV₀、放電では 0' },
    segmentTime: { name: '経過時間', meaning: '最後にスイッチや値を変えてからの時間' },
  },
  headings: {
    slowing: 'はじめは速く、しだいにゆっくり',
    timeConstant: '時定数 τ',
    charging: '充電',
    discharging: '放電',
    energy: 'エネルギーのゆくえ',
    gap: '極板の間では',
  },
  middleSchool: {
    principle:
      'コンデンサーは、2枚の金属板（極板）を少しはなして向かい合わせたものです。電池につなぐと、一方に＋、もう一方に−の電気がたまります。これを充電といいます。たまった電気の量は極板の間の電圧に比例し、1 V あたりにたまる量を電気容量といいます。',
    slowing:
      'タイヤに空気を入れるとき、中の空気がふえるほど強くおし返されます。同じように、極板にたまった電気は電池のはたらきをおし返します。抵抗器には電池とコンデンサーの電圧の差だけが加わるので、電流はしだいに小さくなり、2つの電圧が等しくなると止まります。',
    timeConstant:
      '充電にかかる時間の目安を時定数といい、τ（タウ）で表します。空の状態から τ だけたつと 63% まで、その5倍の時間では 99% 以上まで充電されます。抵抗が大きいと電気が少しずつしか流れず、電気容量が大きいとためる量が多いので、どちらの場合も τ は長くなります。',
    discharging:
      '回路をタップしてスイッチを切り替えてみましょう。電池が切りはなされ、たまっていた電気が充電のときと逆向きに流れ出します。これを放電といい、グラフでは電流が負の値になります。τ だけたつと、残っている電気ははじめの 37% です。',
  },
  highSchool: {
    principle:
      '2枚の極板には +Q と −Q の電荷が蓄えられ、Q は極板間の電圧 V に比例します。キルヒホッフの第2法則より、抵抗に加わる電圧は、充電では V₀ − V、放電では −V です。そのため、Q が最終の値に近づくほど電流は小さくなります。',
    timeConstant:
      'はじめの電流 V₀/R がそのまま続けば、電気量 CV₀ を運ぶのにかかる時間は、V₀ によらず RC です。これを時定数 τ といいます。実際には電流が減っていくので、τ ごとに残りの 63% ずつ充電が進み、63%、86%、95%、98%、99% となります。グラフをなぞって、τ の整数倍での値を確かめましょう。',
    charging:
      '電荷が 0 の状態から充電すると、最終の値との差は τ ごとに 1/e = 0.368 倍になります（e = 2.718… は自然対数の底）。このような変化は指数関数で表されます。電流のグラフの色のついた面積は、それまでに運ばれた電気量に等しくなります。',
    discharging:
      '十分に充電してから放電すると、電流は同じ抵抗を通るので、電気量と電圧は同じ時定数で減少します。電流は上の極板から流れ出す向きなので、負になります。',
    energy:
      '充電の間に極板間の電圧は 0 から V まで増えるので、電荷は平均 V/2 の電圧に逆らって運ばれます。その仕事 QV/2 が静電エネルギーとして蓄えられ、放電するとすべて抵抗でジュール熱になります。',
  },
  university: {
    principle:
      'キルヒホッフの第2法則に I = dQ/dt を代入すると、1階の線形微分方程式が得られます。右辺は充電では V₀、放電では 0 です。抵抗があるため電流は有限で、Q はどの操作の前後でも連続です。一方、I は不連続に変化でき、C を変えたときは V も不連続になります。',
    timeConstant:
      '平衡値からのずれは d(Q − Q∞)/dt = −(Q − Q∞)/RC に従い、その符号によらず指数関数的に減衰します。この過渡現象の時間スケールは τ = RC だけです。曲線上のどの点で引いた接線も τ 後に Q∞ と交わり、半減期は τ ln 2 です。Q₀ が CV₀ より大きければ、電池につないでいても電流は負になります。',
    energy:
      '電荷が 0 の状態から充電する間に、電池は CV₀² の仕事をします。その半分が電場に蓄えられ、残りの半分は R の値によらずジュール熱になります。R を小さくすると消費電力は増えますが、同じ割合で時間が短くなるからです。',
    gap: '極板間を電荷が横切ることはありません。極板の面積を A、誘電率を ε とすると、ガウスの法則より電場は E = Q/εA です。その時間変化による変位電流は、導線の電流にちょうど等しくなります。これが、マクスウェルがアンペールの法則に加えた項です。',
  },
  examples: {
    doubleResistance: { title: '抵抗を2倍', description: '20 kΩ：電気量は同じで、時間は2倍' },
    discharge: { title: '10 V から放電', description: '1秒ごとに電圧が 37% になる' },
    doubleCapacitance: { title: '充電後に容量を2倍', description: '電気量はそのままで、電圧が半分になる' },
    weakerBattery: { title: '低い電圧の電池', description: '10 V に充電して 4 V の電池につなぐと逆流する' },
    shortPulse: { title: '10 ms のパルス', description: '8 µF・1.25 kΩ の放電をスロー再生' },
  },
  questions: {
    middleSchool: {
      prompt:
        '5 V の電池と 10 kΩ の抵抗器で 100 µF のコンデンサーを充電すると、500 µC の電気がたまります。抵抗を2倍にしてはじめから充電すると、最後にたまる電気の量はどうなるでしょうか。',
      answers: { half: '半分になる', same: '変わらない', double: '2倍になる' },
      reason:
        '充電はコンデンサーの電圧が 5 V になるまで続くので、たまる量は 500 µC のままです。抵抗で変わるのはかかる時間で、τ は 1 s から 2 s になります。',
    },
    highSchool: {
      prompt:
        '10 V に充電した 100 µF のコンデンサーを 10 kΩ の抵抗で放電すると、1 s 後の電圧は 3.68 V でした。2 s 後の電圧はいくらでしょうか。',
      answers: { zero: '0 V', halved: '1.84 V', sameFraction: '1.35 V' },
      reason:
        '電圧は同じ量ずつ減るのではなく、τ ごとに同じ割合（36.8%）になります。0.368 × 3.68 V = 1.35 V です。',
    },
    university: {
      prompt:
        '10 V の電池と 10 kΩ の抵抗で、100 µF のコンデンサーを十分に充電しました。電池をつないだまま電気容量を瞬時に2倍にすると、その直後の静電エネルギーはどうなるでしょうか。',
      answers: { halves: '半分になる', unchanged: '変わらない', doubles: '2倍になる' },
      reason:
        '電荷が抵抗を通るには時間がかかるので、直後の Q は 1 mC のままです。U = Q²/2C は 5 mJ から 2.5 mJ に減り、その差は電場が外部にした仕事です。V は 5 V に下がったあと、τ = 2 s で回復します。',
    },
  },
  misconception: {
    claim: '「電流は、極板の間を通りぬけて流れる」',
    correction:
      '極板の間を電荷が移動することはありません。一方の極板に流れこむのと同じ量がもう一方から流れ出すため、両側の導線に同じ電流が流れます。コンデンサー全体の電気量の合計は 0 のままです。',
  },
  limitations:
    '電池・導線・スイッチの抵抗とインダクタンスは 0 としています。コンデンサーから電気がもれることはなく、電気容量を小さくして電圧が電池よりはるかに高くなっても、こわれないものとしています。極板の大きさは実際の比率ではありません。粒は電流の向きを表し、電子はその逆向きに動きます。',
};
