title: سلطة الأخطبوط بالبطاطس
aliases: [سلطة أخطبوط إيطالية, Insalata di Polpo]
about: من مقبلات السواحل، وسر طراوتها أن يفتر الأخطبوط في ماء سلقه.
course: salad
serves: 4
minutes: {prep: 15, cook: 70, wait: 30}
picture: salad pink
steps:
- do: نغمر الأخطبوط في ماء مغلي مع الغار، ونطهوه مغطى على نار هادئة 50 دقيقة.
  add: [octopus 1 kg (منظف), water, bay-leaf 2]
  timer: 50
  skill: [simmer]
  cue: تدخل الشوكة أغلظ ذراع بسهولة.
- do: نتركه في مائه 30 دقيقة ثم نقطعه.
  wait: 30
- do: نسلق البطاطس 15 دقيقة ونصفيها.
  add: [potato 500 g (مكعبات)]
  timer: 15
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نخلطهما بزيت الزيتون وعصير الليمون والثوم والبقدونس والملح.
  add: [olive-oil 4 tbsp, lemon-juice 3 tbsp, garlic 1 (مهروس), parsley 3 tbsp, salt 0.5 tsp]
  skill: [dress]
