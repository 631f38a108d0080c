title: محشي كرنب
aliases: [محشي كرمب, محشي ملفوف مصري, Egyptian Stuffed Cabbage]
about: سيد محاشي الشتاء، أصابع رفيعة بخلطة الأرز والشبت بلا لحم.
course: main
labels: [classic]
serves: 6
minutes: {prep: 75, cook: 80}
picture: rolls yellow finger
steps:
- do: نشوّح البصل في الزيت، ونضيف الطماطم ومعجون الطماطم ونسبّكها 15 دقيقة.
  group: للخلطة
  add: [onion 3 (مفروم), vegetable-oil 5 tbsp, tomato 6 (معصورة), tomato-paste 2 tbsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نخلطها بعيدًا عن النار بالأرز المغسول والشبت والبقدونس والكزبرة الخضراء والملح والبهارات.
  add: [short-grain-rice 2.5 cup, dill 1 (مفروم), parsley 1 (مفروم), cilantro 1 (مفرومة), salt 2.5 tsp, black-pepper 1 tsp, cumin 1 tsp]
- do: نفصل ورق الكرنب ونسلقه في ماء مغلي مع الكمون 3 دقائق لكل دفعة.
  group: للف والطبخ
  add: [cabbage 2 kg, cumin 1 tsp]
  timer: 3
  skill: [blanch]
  cue: ينثني دون أن ينكسر.
- do: نقطع العروق ونفرش بها القدر، ونلف الورق على الخلطة أصابع رفيعة ونرصّها متلاصقة.
  skill: [roll-leaves]
- do: نصب المرق الساخن والسمن إلى ما دون الطبقة العليا، وحين يغلي نغطيه على نار هادئة 45 دقيقة.
  add: [chicken-stock 3 cup or water, ghee 2 tbsp or vegetable-oil]
  timer: 45
  skill: [simmer]
  cue: ينضج الأرز ويذوب الورق في الفم.
