title: صينية الحوت المشرمل بالخضر
aliases: [لاطة الحوت, سمك مغربي في الفرن, Moroccan Baked Fish Tray]
about: صينية كانت تُرسل إلى فرن الحي مع الخبز، فيها سمك كامل فوق البطاطس والفلفل.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 55}
equipment: [فرن]
picture: whole-fish red
steps:
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون وزيت الزيتون.
  add: [cilantro 1 (مفرومة), garlic 5 (مهروس), paprika 1 tbsp, cumin 2 tsp, salt 2 tsp, lemon-juice 3 tbsp, olive-oil 5 tbsp]
- do: نقلّب البطاطس والفلفل الرومي بنصف التتبيلة والماء في صينية، ونخبزها في فرن مسخَّن إلى 200 درجة 25 دقيقة.
  add: [potato 600 g (حلقات رفيعة), bell-pepper 2 (شرائح), water 150 ml]
  timer: 25
  skill: [roast]
  cue: تبدأ البطاطس تلين.
- do: نشق جانبي السمك وندهنه بالباقي، ونضعه فوق الخضر مع الطماطم والليمون.
  add: [sea-bream 1.2 kg (منظف), tomato 2 (حلقات), lemon 1 (حلقات)]
- do: نعيد الصينية إلى الفرن 30 دقيقة.
  timer: 30
  cue: ينفصل السمك عن شوكه وتتحمر أطراف البطاطس.
