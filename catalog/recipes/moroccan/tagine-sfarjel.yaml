title: طاجين اللحم بالسفرجل
aliases: [اللحم بالسفرجل المعسل, Moroccan Quince Tagine]
about: طاجين الخريف، يُسلق سفرجله ثم يُعسَّل بالقرفة فيحتفظ بشكله وحموضته.
course: main
labels: [guests]
serves: 5
minutes: {prep: 20, cook: 140}
picture: tagine golden
steps:
- do: نقلّب اللحم مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [lamb-shoulder 1 kg (قطع), onion 2 (مفروم), vegetable-oil 3 tbsp, ground-ginger 1.5 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يذبل البصل.
- do: نضيف الماء ونطهو اللحم مغطى على نار هادئة 95 دقيقة، ونكشفه في آخرها ليقل المرق.
  add: [water 550 ml]
  timer: 95
  skill: [stew]
  cue: يطرى اللحم ويثخن مرقه.
- do: نقطع السفرجل أرباعًا وننزع قلبه، ونسلقه في ماء يغمره 20 دقيقة ثم نصفيه.
  add: [quince 3, water]
  timer: 20
  skill: [boil]
  cue: تدخله السكين وهو متماسك.
- do: نقلّب السفرجل في مقلاة مع الزبدة والعسل والقرفة ومغرفة من المرق 15 دقيقة، ثم نرصّه فوق اللحم.
  add: [butter 30 g or vegetable-oil 2 tbsp, honey 4 tbsp, cinnamon 1 tsp]
  timer: 15
  cue: يلمع ويصير بلون العنبر.
