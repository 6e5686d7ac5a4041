import { FIELD_STRINGS_JA } from '../../../drawing/field/strings';
import type { JapaneseStrings } from '../../../types/translation';
import type { ElectricStrings } from './en';

export const ja: JapaneseStrings<ElectricStrings> = {
  ...FIELD_STRINGS_JA,
  title: '電場（電界）',
  subject: 'クーロンの法則',
  parameters: {
    showsLines: '電気力線',
    showsStrength: '強さ',
    showsEquipotentials: '等電位線',
    showsProbe: '測定点',
  },
  canvas: { gestures: 'タップで +、長押しで −、ドラッグで移動', contourInterval: '{{interval}} ごと' },
  limitReached: '電荷は最大 {{maximumCount}} 個です',
  readouts: { fieldStrength: '測定点での強さ', chargeCount: '電荷の数' },
  actions: {
    addPositive: '正電荷を置く',
    addNegative: '負電荷を置く',
    selectNext: '次の電荷を選ぶ',
    remove: '電荷を取り除く',
    reverse: '符号を変える',
    moveProbe: {
      left: '測定点を左へ動かす',
      right: '測定点を右へ動かす',
      up: '測定点を上へ動かす',
      down: '測定点を下へ動かす',
    },
  },
  description: {
    empty: 'まだ何もありません。電荷を置くと、そのまわりのようすが表示されます。',
    charges_other:
      '電荷は {{count}} 個で、正電荷が {{positiveCount}} 個、負電荷が {{negativeCount}} 個です。',
    positiveSelected: '{{position}}の正電荷を選択中です。',
    negativeSelected: '{{position}}の負電荷を選択中です。',
    probe: '測定点は{{position}}にあり、強さは {{fieldStrength}}、電位は {{potential}} です。',
  },
  variables: {
    fieldStrength: { name: '電場の強さ', meaning: '測定点で +1 C あたりが受ける力' },
    potential: { name: '電位', meaning: '測定点での +1 C あたりの位置エネルギー' },
    force: { name: '静電気力', meaning: '測定点に置いた +1 nC の電荷が受ける力' },
    charge: { name: '電気量', meaning: '電荷1個がもつ電気の量の大きさ' },
    distance: { name: '距離', meaning: '測定点から、いちばん近い電荷まで' },
    coulombConstant: { name: 'クーロンの法則の比例定数', meaning: '真空中の値' },
    netCharge: { name: '全電気量', meaning: '画面上のすべての電荷の和' },
  },
  headings: {
    lines: '線の読み方',
    distance: '離れると弱くなる',
    superposition: '電場の重ね合わせ',
    potential: '電位',
    gauss: 'ガウスの法則',
  },
  middleSchool: {
    fieldName: '電界の強さ',
    principle:
      '下じきで髪の毛をこすると、離れていても髪の毛が引きつけられます。電気を帯びたもの（電荷）のまわりには、電気の力がはたらく空間ができていて、これを電界といいます。同じ種類の電気はしりぞけ合い、異なる種類の電気は引き合います。電界が強いほど、受ける力は大きくなります。',
    lines:
      '小さな＋の電気を置いたときに受ける力の向きをつないだ線を、電気力線といいます。電気力線は＋から出て−に入ります。線の間隔がせまく、色があざやかなところほど、電界は強くなっています。測定点を動かして確かめてみましょう。',
    distance:
      '電荷から離れると、電界は急に弱くなります。距離が2倍になると強さは4分の1に、3倍になると9分の1になります。∝ は「比例する」という意味の記号です。',
  },
  highSchool: {
    principle:
      'ある点に置いた +1 C の電荷が受ける静電気力を、その点の電場といいます。クーロンの法則より、点電荷のまわりの電場の強さは距離の2乗に反比例します。向きは、正電荷からは遠ざかる向き、負電荷へは近づく向きです。E₁ は、いちばん近い電荷だけが測定点につくる電場の強さです。',
    superposition:
      '複数の電荷がつくる電場は、それぞれが単独でつくる電場のベクトル和になります。式の中の山形の記号をつけた r は、i 番目の電荷から測定点へ向かう単位ベクトルです。電場の向きは各点で1つに決まるので、電気力線は交わりません。ベクトルが打ち消し合う点では、電場は 0 になります。',
    potential:
      '無限遠からある点まで +1 C の電荷を運ぶのに必要な仕事が、その点の電位です。電位はスカラーなので、符号をつけてそのまま足し合わせます。等電位線は地図の等高線にあたります。電気力線は等電位線と直交して電位の低いほうへ向かい、等電位線が密なところほど電場は強くなります。',
  },
  university: {
    principle:
      'マクスウェル方程式は線形なので、静止した点電荷系の電場は、各電荷から観測点へ向かう単位ベクトルに沿ったクーロン電場の和で与えられます。ε₀ は真空の誘電率です。十分遠方では 0 でない最低次の多重極が支配的になり、全電荷が残れば 1/r²、双極子では 1/r³、四重極子では 1/r⁴ で減衰します。',
    gauss:
      '逆2乗則の帰結として、閉曲面上での電場の面積分は内部の電気量 Q だけで決まります。下の値は、すべての電荷を囲む閉曲面についてのものです。電荷のない場所では ∇·E = 0 なので、電気力線が生まれたり消えたりすることはありません。ただし画面は3次元の場の断面であり、面内の線の本数は面積分の値を表しません。',
    potential:
      '静電場は渦なしなので、電位の勾配として表せます。電荷のない領域では電位はラプラス方程式を満たし、極大も極小ももちません。したがって電場が 0 になる点はすべて鞍点であり、固定した電荷だけで別の電荷を安定に静止させることはできません（アーンショーの定理）。',
  },
  examples: {
    dipole: { title: '異符号の電荷', description: '電気力線は＋から出て−に入る' },
    likeCharges: { title: '同符号の電荷', description: '中点では打ち消し合って 0 になる' },
    parallelPlates: { title: '平行極板', description: '2列の電荷の間はほぼ一様になる' },
    quadrupole: { title: '四重極子', description: '4個の電荷の中心で 0 になる' },
    singleCharge: { title: '1個の点電荷', description: '正電荷から 0.5 m の点で測る' },
    zeroPotential: { title: '電位が 0 の点', description: '異符号の電荷のまわりの等電位線' },
  },
  questions: {
    middleSchool: {
      prompt:
        '同じ量の＋の電気を2つ並べます。ちょうど真ん中の電界の強さは、1つだけのときと比べてどうなるでしょうか。',
      answers: { doubles: '2倍になる', zero: '0 になる', unchanged: '変わらない' },
      reason:
        '一方は右向きに、もう一方は同じ大きさで左向きに力をおよぼすので、2つの力はつり合って打ち消されます。',
    },
    highSchool: {
      prompt:
        '1個の点電荷から 0.25 m の点で、電場の強さは 144 V/m です。0.5 m の点ではいくらになるでしょうか。',
      answers: { quarter: '約 36 V/m', half: '約 72 V/m', eighth: '約 18 V/m' },
      reason:
        '電場の強さは距離の2乗に反比例するので、距離が2倍になると4分の1になります。電位は距離に反比例するので、半分になります。',
    },
    university: {
      prompt: '+1 nC と −1 nC の点電荷を 0.4 m 離して置きます。中点での電場と電位はどうなるでしょうか。',
      answers: { bothZero: 'どちらも 0', fieldZero: '電場だけが 0', potentialZero: '電位だけが 0' },
      reason:
        '電位は +45 V と −45 V で打ち消し合います。電場はどちらも負電荷の側を向くので、合わせて 449 V/m になります。電場を決めるのは電位の値ではなく、その勾配です。',
    },
  },
  misconception: {
    claim: '「電気力線は、電荷が動いていく道すじである」',
    correction:
      '電気力線が表すのは力の向きで、運動の向きではありません。静かに放した電荷は加速し、曲がった線からは外側へそれていきます。光る粒は向きを示す目印にすぎず、線と線の間でも力ははたらきます。',
  },
  limitations:
    '電荷は真空中に固定された ±1 nC の点電荷で、画面の幅は 1 m です。図は、立体的な広がりを1つの平面で切ったものです。電荷から 2 cm 以内では、値が無限大にならないように制限しています。測定点がまわりに与える影響は考えません。',
};
