title: كولورجونيس بالبطاطس والنعناع
aliases: [رافيولي سردينيا, Culurgiones]
about: من سردينيا، تُغلق كل حبة بضفيرة تشبه سنبلة القمح.
course: main
serves: 4
minutes: {prep: 80, cook: 50, wait: 30}
equipment: [نشّابة]
picture: dumplings cream oval
steps:
- do: نسلق البطاطس بقشرها 30 دقيقة، ثم نقشرها ونهرسها مع البيكورينو والنعناع والثوم وزيت الزيتون.
  group: للحشوة
  add: [potato 600 g, pecorino 120 g, mint 2 tbsp (مفروم), garlic 1 (مهروس), olive-oil 3 tbsp]
  timer: 30
  skill: [boil, mash]
  cue: تدخلها السكين بسهولة.
- do: نعجن السميد والدقيق والماء حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [fine-semolina 200 g, flour 100 g, water 155 ml]
  wait: 30
  skill: [knead]
- do: نفردها رقيقة ونقطع دوائر قطرها 8 سم. نضع الحشوة الباردة، ونغلق من طرف إلى آخر بقرصات متناوبة يمينًا ويسارًا.
  skill: [fresh-pasta, pleat-dumplings]
- do: نطهو الطماطم المصفاة مع زيت الزيتون والملح على نار متوسطة 15 دقيقة.
  group: للصلصة
  add: [passata 400 g, olive-oil 1 tbsp, salt 0.5 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق الحبات في ماء مملح يغلي بهدوء 5 دقائق، ونقدمها فوق الصلصة.
  timer: 5
  skill: [boil-pasta]
  cue: تطفو وتلين الضفيرة.
