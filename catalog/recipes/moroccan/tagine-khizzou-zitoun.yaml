title: طاجين اللحم بالجزر والزيتون
aliases: [طاجين خيزو, Beef Tagine with Carrots and Olives]
about: طاجين شتوي يومي، تعادل فيه ملوحة الزيتون حلاوة الجزر.
course: main
serves: 4
minutes: {prep: 20, cook: 135}
picture: tagine orange
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [beef-shank 800 g, onion 1 (مفروم), garlic 4, olive-oil 4 tbsp, ground-ginger 1.5 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [water 700 ml]
  timer: 80
  skill: [stew]
  cue: يبدأ اللحم يطرى.
- do: نشق الجزر طوليًا وننزع قلبه القاسي، ونضيفه مع البقدونس ونكمل 35 دقيقة.
  add: [carrot 800 g, parsley 0.5 (مفروم)]
  timer: 35
  cue: يلين الجزر.
- do: نضيف الزيتون وعصير الليمون، ونغلي المرق مكشوفًا 10 دقائق.
  add: [green-olive 100 g, lemon-juice 1 tbsp]
  timer: 10
  cue: يثخن المرق.
