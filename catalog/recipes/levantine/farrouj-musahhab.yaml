title: فروج مسحب على الفحم
aliases: [دجاج مسحب, فروج مشوي, Farrouj Musahhab]
about: فروج كامل يُنزع عظمه ويبقى جلده، فيُشوى مبسوطًا وينضج بالتساوي.
course: main
serves: 4
minutes: {prep: 40, cook: 26, wait: 360}
equipment: [شواية, شبك مزدوج]
picture: grill golden
steps:
- do: نشق الدجاجة من ظهرها، وننزع القفص وعظام الفخذين بسكين رفيعة مع إبقائها قطعة واحدة.
  add: [chicken 1.4 kg]
  skill: [debone]
- do: نتبّلها بالثوم وعصير الليمون وزيت الزيتون والبهارات والملح، ونتركها في الثلاجة 6 ساعات.
  add: [garlic 8 (مهروس), lemon-juice 5 tbsp, olive-oil 4 tbsp, paprika 2 tsp, allspice 1 tsp, salt 1.5 tsp]
  wait: 360
  skill: [marinate]
- do: نبسطها في الشبك ونشويها على جمر متوسط 13 دقيقة لكل وجه.
  timer: 13
  skill: [grill]
  cue: يتقرمش الجلد ويبلغ داخلها 74 درجة.
- do: نقطّعها ونقدّمها مع الخيار المخلل.
  add: [pickled-cucumber 4 optional]
