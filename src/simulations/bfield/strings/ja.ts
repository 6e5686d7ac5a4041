import { FIELD_STRINGS_JA } from '../../../drawing/field/strings';
import type { JapaneseStrings } from '../../../types/translation';
import type { MagneticStrings } from './en';

export const ja: JapaneseStrings<MagneticStrings> = {
  ...FIELD_STRINGS_JA,
  title: '磁場（磁界）',
  subject: '棒磁石と磁力線',
  parameters: { showsLines: '磁力線', showsStrength: '強さ', showsNeedles: '小磁針', showsProbe: '方位磁針' },
  canvas: { gestures: '磁石はドラッグで移動、\nタップで回転、長押しで削除' },
  limitReached: '磁石は最大 {{maximumCount}} 個です',
  readouts: { fluxDensity: '磁束密度', fieldAngle: '磁針の向き', magnetCount: '磁石の数' },
  actions: {
    addMagnet: '磁石を置く',
    selectNext: '次の磁石を選ぶ',
    remove: '磁石を取り除く',
    reverse: 'N極とS極を入れかえる',
    rotateCounterclockwise: '反時計回りに回す',
    rotateClockwise: '時計回りに回す',
    moveProbe: {
      left: '方位磁針を左へ動かす',
      right: '方位磁針を右へ動かす',
      up: '方位磁針を上へ動かす',
      down: '方位磁針を下へ動かす',
    },
  },
  description: {
    empty: 'まだ何もありません。磁石を置くと、磁力線が表示されます。',
    magnets_other: '磁石は {{count}} 個です。磁力線はN極から出てS極に入ります。',
    selected: '{{position}}の磁石を選択中です。N極は右向きから反時計回りに {{angle}} の向きです。',
    compass: '方位磁針は{{position}}にあり、磁束密度は {{fluxDensity}} です。',
    needle: '針は右向きから反時計回りに {{angle}} の向きを指しています。',
  },
  variables: {
    fluxDensity: { name: '磁束密度', meaning: 'すべての磁石による、方位磁針の位置での値' },
    distance: { name: '距離', meaning: 'いちばん近い磁石の中心から方位磁針まで' },
    polarAngle: { name: '軸からの角度', meaning: 'N極の先で 0°、磁石の真横で 90°' },
    moment: { name: '磁気モーメント', meaning: '磁石1個の強さ。S極からN極へ向かう' },
    permeability: { name: '透磁率', meaning: '真空中の値' },
  },
  headings: {
    distance: '離れると弱くなる',
    earth: '地球の磁界と比べる',
    direction: '磁石のまわりの磁場',
    superposition: '磁場の重ね合わせ',
    monopoles: '磁荷は存在しない',
    torque: '磁針が回るしくみ',
  },
  middleSchool: {
    fieldName: '磁界の強さ',
    principle:
      '磁石のまわりの、磁力がはたらく空間を磁界といいます。方位磁針のN極（赤い側）が指す向きが、その場所の磁界の向きです。磁界の向きを順につないだ線を磁力線といいます。磁力線はN極から出てS極に入り、とちゅうで交わったり枝分かれしたりしません。',
    distance:
      '磁力線の間隔がせまいところほど、磁界は強くなっています。磁石から離れると磁界は急に弱くなり、距離が2倍になると8分の1になります。冷蔵庫の磁石が、すぐ近くまで寄せないとくっつかないのはこのためです。∝ は「比例する」という意味の記号です。',
    earth:
      '地球も大きな磁石で、その磁界の強さは約 50 µT（マイクロテスラ）です。方位磁針の位置での値をこれでわると、地球の磁界の何倍かがわかります。答えが 1 よりずっと小さい場所では、本物の方位磁針はほぼ北を指します。',
  },
  highSchool: {
    principle:
      '磁石には必ずN極とS極があります。遠くでは2つの磁極のはたらきがほとんど打ち消し合うため、磁場は距離の3乗に反比例し、点電荷の電場よりも急に弱くなります。これを磁気双極子といい、小さな円形電流も右ねじの法則に従って同じ形の磁場をつくります。磁石の軸上での磁束密度は次のようになります。',
    direction:
      '同じ距離で比べると、磁石の真横の磁束密度は軸上の半分で、向きは逆、つまりN極側からS極側へ向かいます。B₁ は、いちばん近い磁石だけが方位磁針の位置につくる磁束密度の大きさです。',
    superposition:
      '複数の磁石がつくる磁場は、それぞれの磁場のベクトル和になります。異なる極の間では強め合って磁力線がつながり、磁石は引き合います。同じ極の間には磁場が 0 になる点ができ、磁力線はたがいに避けるように曲がって、磁石は反発します。',
  },
  university: {
    principle:
      '局在した電流分布の多重極展開には単極子の項がないため、磁石から十分離れると双極子の項が支配的になります。ここでは各磁石を点双極子 m とし、そこから観測点へのベクトルを r とします。単独の双極子の磁力線は r ∝ sin²θ で表されます。B₁ は、最も近い双極子だけによる磁束密度の大きさです。',
    monopoles:
      '磁束密度の発散は 0 なので、一方の磁極だけを囲む場合でも、閉曲面を貫く正味の磁束は 0 です。S極に入った磁束線は、磁石の内部を通ってN極へ続きます。磁石の外部では回転も 0 であり、そのため電気双極子の遠方の電場と同じ形になります。',
    torque:
      '磁針もまた磁気双極子 m です。力のモーメント τ を受けて、エネルギー U が最小になる B の向きへ回り、振動は摩擦で減衰します。一様な磁場は正味の力をおよぼしません。引力や斥力は m·B の勾配から生じるので、離れた2つの磁石の間の力は 1/r⁴ で減少します。',
  },
  examples: {
    attracting: { title: '引き合う磁石', description: 'N極とS極の間で磁力線がつながる' },
    repelling: { title: '反発する磁石', description: 'N極どうしの間に 0 になる点ができる' },
    sideBySide: { title: '横に並べる', description: '逆向きに並べた2本の磁石' },
    singleMagnet: { title: '1本の磁石', description: '真横に 0.1 m 離れた方位磁針' },
    doubleDistance: { title: '距離を2倍に', description: '軸上で 0.2 m 離れた方位磁針' },
    rightAngle: { title: '磁針が直角になる点', description: '磁針が磁石と垂直になる位置' },
    halbachArray: { title: 'ハルバッハ配列', description: '片側だけが強くなる5本の磁石' },
  },
  questions: {
    middleSchool: {
      prompt:
        'N極を右に向けて棒磁石を置き、その真ん中の上側に方位磁針を置きます。針のN極はどちらを指すでしょうか。',
      answers: { right: '右', down: '磁石のほう', left: '左' },
      reason:
        '磁力線は右のN極から出て、回りこんで左のS極に入ります。そのため、磁石の横では左向きになります。',
    },
    highSchool: {
      prompt:
        '磁石の軸上で、中心から 0.1 m の点の磁束密度は 200 µT です。0.2 m の点ではいくらになるでしょうか。',
      answers: { quarter: '50 µT', eighth: '25 µT', half: '100 µT' },
      reason:
        '磁気双極子の磁場は距離の3乗に反比例します。距離が2倍になると2の3乗分の1、つまり8分の1になるので、25 µT です。',
    },
    university: {
      prompt:
        '方位磁針を、磁気双極子の軸上から円周に沿って動かします。針がはじめて双極子と垂直になるのは、軸からの角度 θ がいくらのときでしょうか。',
      answers: { magicAngle: '約 55°', diagonal: '約 45°', equator: '約 90°' },
      reason:
        'B の m 方向の成分は 3 cos²θ − 1 に比例し、θ = 54.7° で 0 になります。θ = 90° では、針はすでに 180° 回っています。',
    },
  },
  misconception: {
    claim: '「磁石を半分に切ると、N極だけの磁石とS極だけの磁石ができる」',
    correction:
      'どちらの半分も、N極とS極をもつ磁石になります。図の線はN極で始まったりS極で終わったりせず、磁石の内部を通って輪になっています。線に沿って何かが流れているわけではなく、光る粒は向きを示す目印です。',
  },
  limitations:
    '磁石は、棒の中心にある 1 A·m² の点状の磁気双極子として計算しています。画面の幅は 0.3 m です。磁石から離れた場所では正確ですが、すぐ近くでは実際の棒磁石と異なります。磁石は固定されていて、たがいを磁化することはなく、地磁気も含みません。',
};
