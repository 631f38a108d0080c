title: اللحم المحمّر المغربي
aliases: [كتف محمرة, محمر الغنمي, Lham Mhammar]
about: المحمّر مرق أحمر بالبابريكا والكمون، يُطهى فيه الكتف ثم يُحمَّر قبل التقديم.
course: main
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 175}
equipment: [فرن]
picture: roast brown
steps:
- do: ندهن الكتف بالثوم والبهارات والملح والسمن.
  add: [lamb-shoulder 1.8 kg, garlic 5 (مهروس), paprika 1 tbsp, cumin 1 tsp, ground-ginger 1 tsp, saffron pinch, salt 2 tsp, smen 1 tbsp or olive-oil]
- do: نحمّره مع البصل والزيت في قدر واسعة على نار متوسطة 15 دقيقة.
  add: [onion 3 (مبشور), vegetable-oil 4 tbsp]
  timer: 15
  skill: [brown]
  cue: يحمرّ من وجهيه.
- do: نضيف الماء، ونغطي بإحكام على نار هادئة ساعتين مع قلبه مرة.
  add: [water 700 ml]
  timer: 120
  skill: [braise]
  cue: يكاد ينفصل عن العظم.
- do: ننقل الكتف إلى صينية، ونغلي المرق مكشوفًا 20 دقيقة.
  timer: 20
  skill: [reduce]
  cue: تبقى صلصة حمراء يطفو دهنها.
- do: ندهن الكتف من دهن الصلصة ونحمّره في فرن مسخَّن إلى 220 درجة 20 دقيقة، ونقدمه فوقها مع اللوز.
  add: [almond 60 g optional (محمص)]
  timer: 20
  skill: [roast]
  cue: تتكون قشرة محمرة.
