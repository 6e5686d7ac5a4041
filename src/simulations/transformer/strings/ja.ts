import type { JapaneseStrings } from '../../../types/translation';
import type { TransformerStrings } from './en';

export const ja: JapaneseStrings<TransformerStrings> = {
  title: '変圧器',
  subject: '相互誘導',
  parameters: {
    primaryVoltage: '一次電圧（実効値）',
    primaryTurnCount: '一次コイルの巻数',
    secondaryTurnCount: '二次コイルの巻数',
    frequency: '周波数',
    loadResistance: '負荷抵抗',
  },
  kinds: { stepUp: '昇圧', stepDown: '降圧', oneToOne: '1:1' },
  turns: '{{turnCount}}回巻き',
  canvas: {
    slowdown: '1/{{factor}} の速さで表示',
    rms: '実効値',
    primary: { voltage: 'V₁（実効値）', current: 'I₁（実効値）', turns: '一次コイル {{turns}}' },
    secondary: { voltage: 'V₂（実効値）', current: 'I₂（実効値）', turns: '二次コイル {{turns}}' },
  },
  readouts: {
    secondaryVoltage: '二次電圧 V₂（実効値）',
    power: '電力 P₁ = P₂',
    primaryPower: '入力電力 P₁',
    secondaryPower: '出力電力 P₂',
    primaryCurrent: '一次電流 I₁（実効値）',
    secondaryCurrent: '二次電流 I₂（実効値）',
    currentRatio: '電流の比 I₁/I₂',
    inverseCurrentRatio: '電流の比 I₂/I₁',
    transformerKind: '変圧器の種類',
    peakFlux: '磁束の最大値 Φ₀',
  },
  graph: {
    primary: 'v₁ 最大 {{peak}}',
    secondary: 'v₂ 最大 {{peak}}',
    voltageOnly: {
      title: '電圧〔{{voltageUnit}}〕の時間変化',
      description: '一次電圧と二次電圧の時間変化のグラフ。2つは同位相の正弦波です。',
    },
    withFlux: {
      title: '上：電圧〔{{voltageUnit}}〕　下：磁束〔{{fluxUnit}}〕',
      description:
        '時間変化のグラフ。一次電圧と二次電圧は同位相の正弦波で、鉄心の磁束はそれより4分の1周期遅れます。',
    },
  },
  description:
    '{{kind}}の変圧器です。巻数 {{primaryTurnCount}} の一次コイルに実効値 {{primaryVoltage}}、{{frequency}} の交流電圧が加わり、{{primaryCurrent}} の電流が流れています。鉄心の磁束の変化によって、巻数 {{secondaryTurnCount}} の二次コイルに {{secondaryVoltage}} の電圧が生じ、電球は {{secondaryCurrent}}、{{secondaryPower}} で点灯しています。',
  variables: {
    primaryVoltage: { name: '一次電圧', meaning: '電源の電圧（実効値）' },
    secondaryVoltage: { name: '二次電圧', meaning: '電球に加わる電圧（実効値）' },
    primaryTurnCount: { name: '一次コイルの巻数', meaning: '電源側の導線を巻いた回数' },
    secondaryTurnCount: { name: '二次コイルの巻数', meaning: '電球側の導線を巻いた回数' },
    primaryCurrent: { name: '一次電流', meaning: '電源から流れる電流（実効値）' },
    secondaryCurrent: { name: '二次電流', meaning: '電球を流れる電流（実効値）' },
    primaryPower: { name: '入力電力', meaning: '電源が1秒間に送るエネルギー' },
    secondaryPower: { name: '出力電力', meaning: '電球が1秒間に使うエネルギー' },
    loadResistance: { name: '負荷抵抗', meaning: '電球の抵抗' },
    frequency: { name: '周波数', meaning: '1秒間にくり返す波の数' },
    peakFlux: { name: '磁束の最大値', meaning: '鉄心を通る磁力線の量の最大値' },
  },
  headings: {
    turns: '電圧は巻数で決まる',
    energy: 'エネルギーは増えない',
    picture: '図の見方',
    power: '電力の保存',
    lenz: '負荷が一次側に伝わるしくみ',
    rms: '実効値と最大値',
    flux: '磁束は電圧で決まる',
    ampereTurns: '起磁力のつり合い',
  },
  middleSchool: {
    principle:
      '2つのコイルは導線でつながっていないのに、電球が光ります。一次コイルに交流を流すと、鉄心はN極とS極がたえず入れかわる電磁石になります。すると、磁石を出し入れしたときと同じように二次コイルの中の磁界が変化し、電磁誘導によって電圧が生じます。乾電池の直流では磁界が変化しないので、電球は光り続けません。',
    turns:
      'どの1巻きの中でも磁界は同じように変化するので、1巻きごとに同じ大きさの電圧が生じ、直列につないだ電池のように足し合わされます。二次コイルの巻数を一次コイルより多くすると電圧は高くなり、少なくすると低くなります。',
    energy:
      '変圧器はエネルギーを受けわたすだけで、増やすことはできません。電力（電圧×電流）は一次側と二次側で等しいので、電圧が高い側ほど電流は小さくなります。',
    picture:
      '粒の動きは電流を、鉄心の中の線は磁力線を表します。矢印 B₁ と B₂ はそれぞれのコイルの電流がつくる磁界で、いつも打ち消し合っています。鉄心に残る磁界は、図には表せないほどわずかな電流がつくっています。交流の電圧や電流はたえず変化するため、電球を同じ明るさで光らせる直流の値で大きさを表します。これを実効値といいます。',
  },
  highSchool: {
    principle:
      '鉄心があるため、2つのコイルを同じ磁束 Φ が貫きます。時間 Δt の間に磁束が ΔΦ だけ変化すると、ファラデーの電磁誘導の法則により、各コイルに巻数に比例した誘導起電力 ε が生じます。ε₁ は電源の電圧とつり合い、ε₂ は電球に電流を流します。したがって、電圧の比は巻数の比に等しくなります。',
    power:
      '理想的な変圧器ではエネルギーの損失がなく、一次側と二次側の電力は等しくなります。二次電圧が一次電圧の2倍なら、二次電流は一次電流の半分です。送電に高電圧を使うのは、同じ電力を小さな電流で送り、送電線で発生するジュール熱を減らすためです。',
    lenz: 'レンツの法則により、二次電流がつくる磁場 B₂ は、一次電流がつくる磁場 B₁ を打ち消す向きになります。図の2本の矢印は、鉄心をたがいに逆向きに回っています。電源からは B₂ をちょうど打ち消すだけの電流が流れ、磁束はもとのまま保たれます（磁束をつくる電流はごくわずかなので、図では省いています）。負荷抵抗を小さくすると、電流は両側とも増えますが、Φ₀ は変わりません。',
    rms: '表示されている電圧と電流は実効値で、同じ平均電力を与える直流の値にあたります。グラフは瞬時値 v₁、v₂ を表し、その最大値は実効値の √2 倍です。磁束が 0 を横切る瞬間は変化が最も速いため、電圧の大きさが最大になります。',
  },
  university: {
    principle:
      '漏れ磁束がなければ、すべての巻線に共通の磁束 Φ が鎖交し、巻数 N の巻線には誘導起電力 −N dΦ/dt が生じます。巻線抵抗を無視すると、端子電圧はこの起電力の符号を変えたものに等しくなります。ここで v は下の端子に対する上の端子の電位、Φ は時計回りを正とします。電圧比は各瞬間に成り立つので、実効値についても成り立ちます。',
    flux: 'v₁ は電源によって与えられるため、磁束は負荷によらず v₁ の時間積分で決まります。角周波数 ω = 2πf の正弦波では位相が π/2 遅れ、振幅は V₁/(fN₁) に比例します。鉄は 1.5〜2 T 程度で磁気飽和するので、周波数が低いほど太い鉄心か多くの巻数が必要になり、直流は変圧できません。',
    ampereTurns:
      '磁路長 l、断面積 A、透磁率 μ の鉄心にアンペールの法則を適用します。i₁ は上の端子に流れこむ向き、i₂ は流れ出る向きを正とします。μ → ∞ の極限では Φ を保つ励磁電流が 0 に近づき、負荷電流による磁場 B₁ と B₂ は完全に打ち消し合います。図で電流が 0 の瞬間に磁束が最大になるのはこのためです。',
    power:
      '電圧比と電流比から、各瞬間に v₁i₁ = v₂i₂ が成り立ちます。μ → ∞ の極限では、鉄心は磁場のエネルギーを蓄えません。電源から見ると、負荷抵抗は巻数比の2乗倍に変換されます。これがインピーダンス整合の原理です。',
  },
  examples: {
    stepUp: { title: '昇圧', description: '100回巻きと200回巻き：電圧は2倍' },
    equalTurns: { title: '同じ巻数', description: '導線でつながずに同じ電圧を取り出す' },
    doubleFrequency: { title: '周波数を2倍', description: '100 Hz：磁束は半分、出力は同じ' },
    adapter: { title: '9 V のアダプター', description: '400回巻きと30回巻きで 120 V を 9 V に' },
  },
  questions: {
    middleSchool: {
      prompt:
        '100回巻きの一次コイルに 100 V の交流電圧を加えます。二次コイルが200回巻きのとき、電球に加わる電圧はいくらでしょうか。',
      answers: { halved: '50 V', unchanged: '100 V', doubled: '200 V' },
      reason: '100回巻きで 100 V なので、1巻きあたり 1 V です。200回巻きの二次コイルには 200 V が生じます。',
    },
    highSchool: {
      prompt:
        '一次側100回巻き、二次側50回巻きの変圧器に 100 V の電源と 100 Ω の電球をつなぐと、一次電流は 0.25 A です。二次側の巻数を2倍にすると、一次電流はどうなるでしょうか。',
      answers: { halved: '半分になる', quadrupled: '4倍になる', doubled: '2倍になる' },
      reason:
        'V₂ と I₂ がともに2倍になり、電球の消費電力は 25 W から 100 W に増えます。これを 100 V の電源が供給するので、I₁ = 1 A です。',
    },
    university: {
      prompt:
        '一次側100回巻き、二次側50回巻きの理想変圧器を 100 V、50 Hz で使っています。電圧を変えずに周波数を 100 Hz にすると、どうなるでしょうか。',
      answers: {
        fluxHalved: '磁束の最大値は半分になり、V₂ は変わらない',
        voltageDoubled: 'V₂ は2倍になり、磁束の最大値は変わらない',
        unchanged: 'V₂ も磁束の最大値も変わらない',
      },
      reason:
        '電源が決めるのは dΦ/dt の振幅 ωΦ₀ です。ω が2倍になると、Φ₀ は 4.5 mWb から 2.25 mWb に半減します。二次電圧は dΦ/dt だけで決まるので、50 V のままです。',
    },
  },
  misconception: {
    claim: '「変圧器で電圧を上げると、入れた以上の電力を取り出せる」',
    correction:
      '電圧が高くなる分だけ、二次側の電流は一次側より小さくなります。巻数を増やして電球が明るくなるとき、増えた電力は電源が供給しています。P₂ と一緒に P₁ も増えることを確かめましょう。',
  },
  limitations:
    '理想的な変圧器として、巻線の抵抗、漏れ磁束、励磁電流、鉄心の磁気飽和と発熱を無視しています。実際の鉄心は、渦電流を抑えるため、図のように絶縁した薄い板を重ねてつくります。電球の抵抗は一定で、切れることもありません。図の1巻きは200回巻きまでは10回分、それをこえるとさらに多くの巻数を表します。',
};
