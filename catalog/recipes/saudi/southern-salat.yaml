title: سلات لحم
aliases: [سلات, لحم على الحجر, Salat Stone-Grilled Lamb]
about: شرائح لحم وشحم تُشوى على الحجر المحمّى بالملح وحده، في جنوب السعودية وغربها.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
equipment: [شواية فحم, حجارة شواء]
picture: grill brown
steps:
- do: نحمّي حجارة شواء جافة فوق الفحم في الهواء الطلق 30 دقيقة.
  add: [charcoal 1 kg]
  timer: 30
  cue: تتبخر القطرة عليها فورًا.
- do: نقطع اللحم واللية شرائح رقيقة ونرشها بالملح.
  add: [lamb 900 g, tail-fat 120 g, salt 1.75 tsp]
  skill: [chop]
- do: نمسح الحجارة باللية، ونشوي اللحم 4 دقائق لكل وجه.
  timer: 4
  skill: [grill]
  cue: يتحمر وتقرمش أطرافه.
