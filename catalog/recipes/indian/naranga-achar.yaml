title: أچار الليمون الهندي
aliases: [مخلل ليمون هندي, اجار ليمون, Kerala Lime Pickle]
about: مخلل ليمون أحمر من كيرلا، تُليَّن ثماره بالبخار فيجهز في أيام.
course: sauce
serves: 20
minutes: {prep: 20, cook: 16, wait: 7200}
equipment: [قدر بخار, برطمان معقم]
picture: pickles red
steps:
- do: نطهو الليمون صحيحًا بالبخار 10 دقائق، ثم نجففه ونقطعه أرباعًا ونخلطه بالملح.
  add: [lime 500 g, salt 3 tbsp]
  timer: 10
  skill: [steam]
  cue: يلين قشره دون أن ينشق.
- do: نفرقع بذور الخردل في زيت السمسم، ونقلّب الزنجبيل وورق الكاري 3 دقائق.
  add: [mustard-seed 2 tsp, sesame-oil 80 ml or vegetable-oil (غير محمص), ginger 25 g (مفروم), curry-leaf 15]
  timer: 3
  skill: [tasha]
  cue: يشقرّ الزنجبيل.
- do: نهدّئ النار ونضيف البهارات ثم الخل والليمون، ونقلّب دقيقتين.
  add: [kashmiri-chili 3 tbsp, fenugreek 0.5 tsp, turmeric 0.5 tsp, vinegar 80 ml]
  timer: 2
  cue: تتغلف القطع.
- do: نعبئه باردًا في البرطمان ونتركه في الثلاجة 5 أيام قبل أكله.
  wait: 7200
  skill: [quick-pickle]
