title: مورغ مسلّم
aliases: [دجاج مسلم, دجاجة محشية هندية, Murgh Musallam]
about: دجاجة كاملة محشوة باللحم والبيض في صلصة لوز وزعفران، من موائد سلاطين دلهي.
course: main
serves: 5
minutes: {prep: 50, cook: 110, wait: 180}
equipment: [خلاط, قدر ثقيلة واسعة]
picture: roast golden
steps:
- do: نشرّط الدجاجة وندهنها بالزبادي ومعجون الزنجبيل والثوم والفلفل الكشميري والملح، ونبرّدها 3 ساعات.
  add: [chicken 1.4 kg (بلا جلد), yogurt 150 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, kashmiri-chili 2 tsp, salt 2 tsp]
  wait: 180
  skill: [marinate]
- do: نقلي البصل في السمن 15 دقيقة ونرفعه ونبقي السمن، ثم نطحنه مع اللوز والطماطم.
  add: [onion 3 (شرائح), ghee 5 tbsp or vegetable-oil, almond 50 g or melon-seed, tomato 2]
  timer: 15
  skill: [caramelise-onions, blend]
  cue: يصير البصل بنيًا ذهبيًا قبل رفعه.
- do: نقلّب اللحم المفروم في مقلاة مع الغارام ماسالا والملح 10 دقائق.
  group: للحشوة
  add: [minced-lamb 200 g, garam-masala 1 tsp, salt 0.25 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نحشو الدجاجة بالبيض المسلوق وما يتسع له جوفها من اللحم دون كبس، ونربط ساقيها بالخيط، ونبقي ما فاض للصلصة.
  add: [boiled-egg 2 optional, twine]
  skill: [stuff-whole]
- do: نحمّرها في السمن من كل جوانبها 12 دقيقة.
  timer: 12
  skill: [brown]
  cue: يصير سطحها ذهبيًا.
- do: نضيف معجون البصل وما فاض من اللحم والبهارات والماء والملح، ونغطي على نار هادئة 70 دقيقة، ونقلبها ونسقيها بين حين وآخر.
  group: للصلصة
  add: [coriander 1 tbsp, ground-cardamom 0.5 tsp, saffron pinch, water 1.5 cup, salt 0.5 tsp]
  timer: 70
  skill: [braise]
  cue: تبلغ حرارة الفخذ وقلب الحشوة 74 درجة.
