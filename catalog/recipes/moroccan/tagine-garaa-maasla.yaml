title: اللحم بالقرعة المعسلة
aliases: [طاجين الكرعة الحمراء, Lamb with Candied Pumpkin]
about: يُهرس القرع الأحمر ويُعقد بالعسل والقرفة، ثم يُغطّى به اللحم.
course: main
serves: 5
minutes: {prep: 25, cook: 155}
picture: tagine orange
steps:
- do: نقلّب اللحم مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [lamb-shoulder 1 kg (قطع), onion 2 (مبشور), vegetable-oil 3 tbsp, ground-ginger 1.5 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يذبل البصل.
- do: نضيف الماء ونطهو تحت الغطاء على نار هادئة 100 دقيقة، ونكشف القدر في آخرها.
  add: [water 550 ml]
  timer: 100
  skill: [stew]
  cue: يطرى اللحم ويثخن مرقه.
- do: نطهو القرع على البخار 25 دقيقة ثم نهرسه.
  add: [pumpkin 1.2 kg (مقشر ومقطع)]
  timer: 25
  skill: [steam, mash]
  cue: ينهرس بالشوكة.
- do: نحرّك القرع مع الزبدة والعسل والقرفة على نار متوسطة 20 دقيقة، ثم نغرفه فوق اللحم ونرش السمسم.
  add: [butter 40 g or vegetable-oil 3 tbsp, honey 4 tbsp, cinnamon 1.5 tsp, sesame 1 tbsp optional]
  timer: 20
  cue: يجف ويغمق لونه.
