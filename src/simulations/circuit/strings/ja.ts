import type { JapaneseStrings } from '../../../types/translation';
import type { CircuitStrings } from './en';

export const ja: JapaneseStrings<CircuitStrings> = {
  title: '電気回路',
  subject: 'オームの法則',
  parameters: {
    voltage: '電圧',
    resistance: '抵抗',
    flowConvention: { label: '粒の表示', current: '電流', electrons: '電子' },
  },
  canvas: { electrons: '電子', highPotential: '電位が高い', lowPotential: '電位が低い' },
  graph: {
    title: '電流〔{{unit}}〕と電圧',
    area: '長方形の面積：電力',
    description: '電流と電圧の関係のグラフ。原点を通る直線で、長方形の面積が電力を表します。',
  },
  description: {
    circuit: '{{voltage}} の電池に {{resistance}} の抵抗器がつながれ、電流は {{current}} です。{{flow}}',
    current: '電流は＋極から出て、時計回りに流れています。',
    electrons: '電子は−極から出て、反時計回りに動いています。',
    still: '電流は流れていません。',
  },
  variables: {
    current: { name: '電流', meaning: '1秒間に断面を通過する電気の量' },
    voltage: { name: '電圧', meaning: '電流を流そうとするはたらきの大きさ' },
    resistance: { name: '抵抗', meaning: '電流の流れにくさ' },
    conductance: { name: 'コンダクタンス', meaning: '抵抗の逆数で、グラフの傾きにあたる' },
    power: { name: '電力', meaning: '1秒間に熱に変わるエネルギー' },
  },
  headings: { power: 'エネルギーのゆくえ', electrons: '電流の正体', loop: '回路を一周すると' },
  middleSchool: {
    principle:
      '電池をつなぐと、電流は＋極から出て回路を一周し、−極にもどります。電圧は電流を流そうとするはたらきの大きさ、抵抗は電流の流れにくさです。電流は電圧に比例し、電圧を抵抗でわると求められます。これをオームの法則といいます。',
    power:
      '抵抗器に電流が流れると熱が発生します。1秒間に使われる電気エネルギーを電力といい、電圧と電流の積で求められます。抵抗を小さくして、抵抗器の光り方を比べてみましょう。',
  },
  highSchool: {
    principle:
      '電池は、両極の間の電位差を一定に保ちます。導線の抵抗は無視できるので、電圧降下はすべて抵抗器で起こります。緑色の導線は電位が高く、灰色の導線は電位が低い部分です。電流は電圧に比例するため、グラフは傾き 1/R の直線になります。',
    power:
      '抵抗器を通る電荷は 1 C あたり V〔J〕のエネルギーを失い、それがジュール熱になります。1秒間に I〔C〕が通過するので消費電力は VI となり、グラフの長方形の面積に等しくなります。',
    electrons:
      '電流の向きは、正の電荷が動く向きと定められています。金属中で実際に動くのは自由電子で、その向きは電流と逆です。電流を電気素量 e でわると、1秒間に通過する電子の数がわかります。',
  },
  university: {
    principle:
      'キャリアは電場から運動量を受け取り、散乱によってそれを失います。定常状態では電流密度 J が電場 E に比例し、その係数が電気伝導率 σ です。長さ L、断面積 A の一様な導体で積分すると、コンダクタンス G が得られます。オームの法則は基本法則ではなく、物質の性質を表す関係式です。',
    loop: '定常電流の電場は導体表面の電荷がつくる静電場なので、周回積分は 0 です。これがキルヒホッフの第2法則です。電池の内部では、化学的な力がこの電場に逆らって電荷を運びます。また ∇·J = 0 より、回路のどの断面でも電流は等しくなります。',
    power:
      '電場は単位時間・単位体積あたり J·E の仕事をします。このエネルギーは導線のまわりの電磁場を通って運ばれ、抵抗器の側面ではポインティングベクトルが内側を向いています。',
  },
  examples: {
    doubleResistance: { title: '抵抗を2倍', description: '12 V・200 Ω：電流は半分' },
    doubleVoltage: { title: '電圧を2倍', description: '24 V・100 Ω：電力は4倍' },
    doubleBoth: { title: '両方を2倍', description: '24 V・200 Ω：電流は同じ、電力は2倍' },
    flashlight: { title: '懐中電灯', description: '乾電池2個と 3.6 Ω の豆電球' },
  },
  questions: {
    middleSchool: {
      prompt:
        '100 Ω の抵抗器に 12 V の電圧を加えると、0.12 A の電流が流れます。抵抗を2倍にすると、電流はどうなるでしょうか。',
      answers: { doubles: '2倍になる', halves: '半分になる', unchanged: '変わらない' },
      reason: '電圧が同じなら、電流は抵抗に反比例します。12 V ÷ 200 Ω = 0.06 A、つまり 60 mA です。',
    },
    highSchool: {
      prompt:
        '100 Ω の抵抗器は、12 V で 1.44 W を消費します。電圧を2倍にすると、消費電力はどうなるでしょうか。',
      answers: { unchanged: '変わらない', doubles: '2倍になる', quadruples: '4倍になる' },
      reason:
        '電圧を2倍にすると電流も2倍になり、長方形の縦と横がともに2倍になります。24 V × 0.24 A = 5.76 W です。',
    },
    university: {
      prompt:
        '100 Ω の抵抗器は、12 V で 1.44 W を消費します。これを材質と断面積が同じで長さが2倍のものに替え、電圧を 24 V に上げます。消費電力はどうなるでしょうか。',
      answers: { doubles: '2倍になる', halves: '半分になる', unchanged: '変わらない' },
      reason:
        'E = V/L が変わらないので、J も単位体積あたりの発熱 J·E も同じです。体積が2倍なので、電力は 1.44 W から 2.88 W になります。',
    },
  },
  misconception: {
    claim: '「電流は抵抗器で使われて減る」',
    correction:
      '抵抗器に入る粒と出ていく粒の速さは同じです。抵抗器で失われるのはエネルギーであり、電流の大きさは回路のどこでも変わりません。',
  },
  limitations:
    '電池の内部抵抗と、導線・電流計の抵抗は 0 とし、温度による抵抗の変化も考えていません。実際の電子が進む速さは画面の粒よりはるかに遅く、ふつう毎秒 1 mm 以下です。',
};
