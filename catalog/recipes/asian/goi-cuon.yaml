title: لفائف ورق الأرز الفيتنامية
aliases: [سمر رول, سبرينغ رول فيتنامي, Goi Cuon]
about: لفائف طازجة لا تُقلى، يظهر روبيانها من الورق الشفاف.
course: side
serves: 4
minutes: {prep: 35, cook: 6}
picture: rolls white
steps:
- do: نسلق الروبيان 3 دقائق ونشقه طولًا.
  add: [shrimp 250 g (مقشر)]
  timer: 3
  skill: [boil]
  cue: يتورد.
- do: نسلق شعيرية الأرز 3 دقائق ونشطفها.
  add: [rice-vermicelli 90 g]
  timer: 3
  cue: تلين.
- do: نبلل ورق الأرز لحظة، ونضع عليه الخس والنعناع والشعيرية والخيار، ونثني الجانبين ونلف وندس الروبيان في آخر لفة.
  add: [rice-paper 12, lettuce 0.5, mint 0.5, cucumber 1 (عيدان)]
  skill: [roll-leaves]
- do: نمزج صلصة الهويسن وزبدة الفول السوداني والماء الدافئ للغمس.
  add: [hoisin-sauce 4 tbsp or coconut-aminos, peanut-butter 2 tbsp or sunflower-seed-butter, water 3 tbsp]
