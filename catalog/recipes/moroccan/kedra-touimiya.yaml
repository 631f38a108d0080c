title: القدرة التويمية
aliases: [دجاج قدرة باللوز والحمص, الكدرة الفاسية, Chicken Kedra]
about: القدرة مرق فاسي خفيف بالبصل والسمن والفلفل الأبيض، يُسلق فيه اللوز حتى يلين.
course: main
serves: 5
minutes: {prep: 20, cook: 120}
picture: stew yellow
steps:
- do: نسلق اللوز في ماء يغمره على نار هادئة 50 دقيقة، ونزيد الماء كلما نقص، ثم نصفيه.
  add: [almond 120 g optional (مقشر), water]
  timer: 50
  skill: [boil]
  cue: يلين تحت الأسنان.
- do: نقلّب الدجاج في السمن والزبدة مع البهارات والملح على نار هادئة 5 دقائق دون تحمير.
  add: [chicken-pieces 1.3 kg, smen 2 tsp or olive-oil, butter 40 g or olive-oil 3 tbsp, white-pepper 1 tsp, saffron pinch, cinnamon-stick 1, salt 1.5 tsp]
  timer: 5
  cue: يصفرّ الدجاج.
- do: نضيف البصل والماء واللوز، ونطهو تحت الغطاء على نار هادئة 50 دقيقة.
  add: [onion 4 (شرائح رفيعة), water 600 ml]
  timer: 50
  skill: [simmer]
  cue: ينفصل الدجاج عن العظم.
- do: نضيف الحمص والبقدونس ونطهو دون غطاء 15 دقيقة، ثم نضيف عصير الليمون.
  add: [cooked-chickpea 250 g, parsley 0.5 (مفروم), lemon-juice 1 tbsp]
  timer: 15
  cue: يذوب البصل في مرق خفيف.
