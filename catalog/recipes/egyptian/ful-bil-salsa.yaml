title: فول بالصلصة
aliases: [فول بالقوطة, فول بالتقلية, Ful in Tomato Sauce]
about: فول البيوت حين يُراد عشاءً مشبعًا، يُسبّك مع البصل والطماطم.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 22}
picture: beans red
steps:
- do: نشوّح البصل والثوم والفلفل الرومي في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 3 (مهروس), green-bell-pepper 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفرّ البصل.
- do: نضيف الطماطم ومعجون الطماطم والملح والكمون، ونسبّكها 8 دقائق.
  add: [tomato 3 (مبشورة), tomato-paste 1 tbsp, salt 0.75 tsp, cumin 1 tsp]
  timer: 8
  skill: [reduce]
  cue: يظهر الزيت على الأطراف.
- do: نضيف الفول والماء ونتركه على نار هادئة 8 دقائق، ثم ننثر البقدونس.
  add: [cooked-fava-bean 600 g, water 0.5 cup, parsley 2 tbsp (مفروم)]
  timer: 8
  cue: تلتصق الصلصة بالحبات.
