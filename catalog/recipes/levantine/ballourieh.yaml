title: بلورية
aliases: [بللورية بالفستق, Ballourieh]
about: كنافة حلبية مكبوسة تُخبز دون أن تتلون، فتبقى بيضاء حول الفستق.
course: sweet
serves: 12
minutes: {prep: 30, cook: 30, wait: 240}
equipment: [فرن, صينيتان]
picture: tray-sweet white square
steps:
- do: نقص الكنافة ونفركها بالسمن، ونكبس نصفها بقوة في صينية.
  add: [kunafa 500 g, ghee 150 g or vegan-butter]
  skill: [rub-in]
- do: نخلط الفستق بالقطر وماء الورد ونفرده، ثم نغطيه بالباقي.
  add: [pistachio 350 g or pumpkin-seed (مجروش), sugar-syrup 4 tbsp, rose-water 1 tbsp]
  skill: [layer]
- do: نضع فوقها صينية ثقيلة، ونخبزها في فرن مسخَّن إلى 150 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تجف الخيوط وتبقى بيضاء.
- do: نسقيها بالقطر ونعيد الثقل، ونتركها 4 ساعات ثم نقطّعها.
  add: [sugar-syrup 1.5 cup]
  wait: 240
  skill: [set]
