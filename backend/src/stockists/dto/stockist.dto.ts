export class StockistDto {
  id: string;
  code: string;
  name: string;
  town: string;
  stockValue: number;
  lastOrderAt: Date | null;
  lat: number | null;
  lng: number | null;
}
