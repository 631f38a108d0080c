title: عصيدة ليبية بالرب
aliases: [عصيدة بالرب, عصيدة الميلود, Libyan Asida]
about: تُعد في ليبيا صباح المولد وعند الولادة، وتُغمس في رب التمر والسمن.
course: sweet
serves: 4
minutes: {prep: 15, cook: 25}
picture: porridge white dome
steps:
- do: نغلي الماء مع الملح ونرفع ثلثه جانبًا، ثم نضيف الدقيق دفعة واحدة ونحرّك بقوة.
  add: [water 900 ml, salt 0.5 tsp, flour 300 g]
- do: نعيد الماء المرفوع ونقسم العجين فيه قطعًا، ونطبخه على نار هادئة 20 دقيقة.
  timer: 20
  cue: يزول طعم الدقيق النيء ويقل الماء.
- do: نعصده بملعقة خشبية على جدار القدر حتى ينعم.
  skill: [beat-porridge]
  cue: لا تبقى فيه كتل.
- do: نشكّله قبة، ونصب حولها السمن المذاب ودبس التمر.
  add: [ghee 60 g or olive-oil, date-molasses 8 tbsp]
